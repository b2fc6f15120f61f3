import type { AccessibilityState } from "react-native";

interface SelectedButtonProps {
  accessibilityState: AccessibilityState;
  "aria-pressed"?: boolean;
}

/** TalkBack and VoiceOver read `selected`, whereas ARIA allows only `aria-pressed` on a button. */
export function getSelectedButtonProps(selected: boolean | undefined): SelectedButtonProps {
  return { accessibilityState: { selected }, "aria-pressed": selected };
}
