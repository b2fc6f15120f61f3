/** Lowercases `text` and strips its accents and extra whitespace, for search and comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/œ/g, "oe")
    .replace(/’/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns a predicate that is true for a text containing every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(" ").filter(Boolean);
  return (text) => {
    if (words.length === 0) return true;
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
