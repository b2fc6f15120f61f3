import { getLocales } from "expo-localization";

/** The device's language codes, such as "fr", in order of preference. */
export function listDeviceLanguageCodes(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
