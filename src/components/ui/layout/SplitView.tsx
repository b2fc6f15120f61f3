import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "./useIsWideLayout";

interface SplitViewProps {
  list: ReactNode;
  /** The selected item, or an `EmptyState` when there is none. */
  detail: ReactNode;
  /** Shows `detail` instead of `list` in a narrow layout, so rotating a tablet keeps its state. */
  keepDetail?: boolean;
}

/**
 * Shows `list` beside `detail` in a wide layout. A narrow layout shows only `list`, whose rows
 * must then push a route: test `useIsWideLayout()` in their press handler.
 */
export function SplitView({ list, detail, keepDetail }: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout();
  const narrowListClass = keepDetail ? "hidden" : "flex-1";

  return (
    <View className="flex-1 flex-row bg-white">
      <View className={isWide ? "w-2/5 min-w-80 max-w-md border-r border-border" : narrowListClass}>
        {list}
      </View>
      {(isWide || keepDetail) && <View className="flex-1">{detail}</View>}
    </View>
  );
}
