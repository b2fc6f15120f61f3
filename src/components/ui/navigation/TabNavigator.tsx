import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Edge } from "react-native-safe-area-context";

import { colors } from "@/theme";

import { ConsumedInsets } from "../layout/ConsumedInsets";
import { useIsWideLayout } from "../layout/useIsWideLayout";
import { TabBar } from "./TabBar";
import { hasTab, type TabListProps } from "./tabs";

interface TabNavigatorProps extends Pick<TabListProps, "tabs" | "action"> {
  /** Replaces the bottom pill with a side rail in a wide layout. */
  railWhenWide?: boolean;
}

/** On the web an inactive tab stays behind the active one, where the Tab key would reach it. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View className={isFocused ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

/** The navigator of a tabs `_layout`. A route that is not listed in `tabs` hides the pill. */
export function TabNavigator({
  tabs,
  action,
  railWhenWide = false,
}: TabNavigatorProps): ReactElement {
  const hasRail = useIsWideLayout() && railWhenWide;

  function getTabBarEdge(routeName: string): Edge | null {
    if (hasRail) return "left";
    return hasTab(tabs, routeName) ? "bottom" : null;
  }

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasRail ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.white },
      }}
      screenLayout={({ route, children }) => (
        <ConsumedInsets edge={getTabBarEdge(route.name)}>
          <TabScene>{children}</TabScene>
        </ConsumedInsets>
      )}
      tabBar={({ state, navigation }) => (
        <TabBar
          state={state}
          navigation={navigation}
          tabs={tabs}
          action={action}
          variant={hasRail ? "rail" : "pill"}
        />
      )}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
