import type { ReactElement, ReactNode } from "react";
import { Pressable, type ViewProps } from "react-native";

export interface SheetButtonProps extends ViewProps {
  onPress: () => void;
  children: ReactNode;
}

/** A key or a line of the sheet. Its `className` sets the pressed style, with `active:`. */
export function SheetButton({ onPress, ...viewProps }: SheetButtonProps): ReactElement {
  return <Pressable role="button" onPress={() => onPress()} {...viewProps} />;
}
