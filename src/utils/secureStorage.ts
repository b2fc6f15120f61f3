import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** The iOS Keychain or the Android Keystore. */
export const secureStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
