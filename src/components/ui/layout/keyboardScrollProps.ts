import { Platform, type ScrollViewProps } from "react-native";

/** Keyboard behaviour shared by every vertical scroll view. */
export const KEYBOARD_SCROLL_PROPS = {
  // Otherwise the first press on a button only hides the keyboard.
  keyboardShouldPersistTaps: "handled",
  // A browser needs the region to be focusable to scroll it with the arrow keys.
  tabIndex: Platform.OS === "web" ? 0 : undefined,
} as const satisfies ScrollViewProps;
