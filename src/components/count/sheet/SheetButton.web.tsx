import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui";

import type { SheetButtonProps } from "./SheetButton";

/**
 * A plain HTML button. The web's `Pressable` re-renders on every hover, focus and press, which
 * costs several times as much as the key press itself.
 */
export function SheetButton({ onPress, className, ...viewProps }: SheetButtonProps): ReactElement {
  const webProps = { onClick: () => onPress() };
  return (
    <View
      role="button"
      className={joinClasses("touch-manipulation text-left", className)}
      {...webProps}
      {...viewProps}
    />
  );
}
