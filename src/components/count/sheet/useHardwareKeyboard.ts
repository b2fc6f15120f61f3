import type { RefObject } from "react";
import type { View } from "react-native";

import type { SheetCommands } from "./useSheetCommands";

/** React Native reports key presses only to a text input, so a phone uses the keypad alone. */
export function useHardwareKeyboard(
  _containerRef: RefObject<View | null>,
  _commands: SheetCommands,
): void {}
