import "./pluralRules";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import { listDeviceLanguageCodes } from "./deviceLanguages";
import { en } from "./en";
import { fr } from "./fr";
import { DEFAULT_LANGUAGE, isLanguage, type Language } from "./language";
import { setDocumentLanguage } from "./setDocumentLanguage";

const LANGUAGE_STORAGE_KEY = "fournil.language";

export const i18n = createInstance();

function getDeviceLanguage(): Language {
  return listDeviceLanguageCodes().find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/**
 * Initializes i18next synchronously in the device's language, so callers need not await it, then
 * switches to the stored language if there is one.
 */
export async function initializeI18n(): Promise<void> {
  i18n.on("languageChanged", setDocumentLanguage);
  void i18n.use(initReactI18next).init({
    resources: { en, fr },
    lng: getDeviceLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: "common",
    initAsync: false,
    showSupportNotice: false,
    // React and the `html` template escape values when they render them.
    interpolation: { escapeValue: false },
  });

  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  if (isLanguage(storedLanguage)) await i18n.changeLanguage(storedLanguage);
}

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

/** Switches the language and persists it on this device. */
export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}

/** Returns the current language, and re-renders the caller when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
