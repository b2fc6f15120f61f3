import type { IconComponent } from "../display/Icon";

export interface TabItem {
  /** The route's name in the layout's directory, such as "index" or "takings". */
  name: string;
  label: string;
  icon: IconComponent;
}

export interface TabAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

export interface TabListProps {
  tabs: readonly TabItem[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
  action?: TabAction;
}

export function hasTab(tabs: readonly TabItem[], routeName: string | undefined): boolean {
  return tabs.some((tab) => tab.name === routeName);
}
