import { useWindowDimensions } from "react-native";

/** At 100% text size. */
const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True on a narrow phone or with large text, where parts that share a row must stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
