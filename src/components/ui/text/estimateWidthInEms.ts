// Upper bounds of Montserrat Bold's advance widths.
const DIGIT_EMS = 0.71;
const SEPARATOR_EMS = 0.3;
const OTHER_CHARACTER_EMS = 0.88;

function getCharacterEms(character: string): number {
  if (/\d/.test(character)) return DIGIT_EMS;
  return /[\s.,]/.test(character) ? SEPARATOR_EMS : OTHER_CHARACTER_EMS;
}

/** Estimates the width of a formatted number as a multiple of its font size. */
export function estimateWidthInEms(text: string): number {
  return [...text].reduce((total, character) => total + getCharacterEms(character), 0);
}
