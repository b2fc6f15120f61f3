import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "./useIsWideLayout";

interface SplitViewProps {
  list: ReactNode;
  /** The selected item, or an `EmptyState` when there is none. */
  detail: ReactNode;
}

/**
 * Shows `list` beside `detail` in a wide layout. A narrow layout shows only `list`, whose rows
 * must then push a route: test `useIsWideLayout()` in their press handler.
 */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout();

  return (
    <View className="flex-1 flex-row bg-white">
      <View className={isWide ? "w-2/5 min-w-80 max-w-md border-r border-border" : "flex-1"}>
        {list}
      </View>
      {isWide && <View className="flex-1">{detail}</View>}
    </View>
  );
}
