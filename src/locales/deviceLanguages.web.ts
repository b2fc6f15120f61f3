/** expo-localization would also load Intl's number formats, which delays the first screen. */
export function listDeviceLanguageCodes(): string[] {
  return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ""));
}
