import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { SideRail } from "./SideRail";
import { TabPill } from "./TabPill";
import { hasTab, type TabListProps } from "./tabs";

interface TabBarProps
  extends Pick<BottomTabBarProps, "state" | "navigation">, Pick<TabListProps, "tabs" | "action"> {
  variant: "pill" | "rail";
}

export function TabBar({
  state,
  navigation,
  tabs,
  action,
  variant,
}: TabBarProps): ReactElement | null {
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // A stack nested in the active tab pops to its first screen on this event.
    const event = navigation.emit({
      type: "tabPress",
      target: route?.key,
      canPreventDefault: true,
    });
    if (name !== activeName && !event.defaultPrevented) navigation.navigate(name);
  }

  const listProps = { tabs, activeName, action, onSelect: selectTab };
  if (variant === "rail") return <SideRail {...listProps} />;
  return hasTab(tabs, activeName) ? <TabPill {...listProps} /> : null;
}
