import { useMemo, type ReactElement, type ReactNode } from "react";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from "react-native-safe-area-context";

interface ConsumedInsetsProps {
  /** The edge that a sibling bar already pads, or null while that bar is hidden. */
  edge: Edge | null;
  children: ReactNode;
}

/** Sets one safe-area inset to 0 for its descendants, so that the inset is not applied twice. */
export function ConsumedInsets({ edge, children }: ConsumedInsetsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [edge, insets]);
  return (
    <SafeAreaInsetsContext.Provider value={remainingInsets}>
      {children}
    </SafeAreaInsetsContext.Provider>
  );
}
