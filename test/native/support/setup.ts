import "react-native-gesture-handler/jestSetup";

import { initializeI18n } from "@/locales";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// jest-expo's own mock returns zeros, which would make every generated id equal.
jest.mock("expo-crypto", () => {
  const { webcrypto } = jest.requireActual("node:crypto");
  return {
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

beforeAll(initializeI18n);
