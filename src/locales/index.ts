export { getLanguage, i18n, initializeI18n, setLanguage, useLanguage } from "./i18n";
export { LANGUAGE_NAMES, LANGUAGES, type Language } from "./language";
