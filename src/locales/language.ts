export const LANGUAGES = ["en", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Each language's name in that language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français" };

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
