// A browser has no secure store, so tokens are kept in the origin's local storage.
export { default as secureStorage } from "@react-native-async-storage/async-storage";
