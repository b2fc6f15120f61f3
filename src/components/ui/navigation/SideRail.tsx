import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../controls/Button";
import { APP_NAME, BrandMark } from "../display/BrandHeader";
import { Icon } from "../display/Icon";
import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import type { TabItem, TabListProps } from "./tabs";

export function SideRail({ tabs, activeName, onSelect, action }: TabListProps): ReactElement {
  const insets = useSafeAreaInsets();

  function renderTab({ name, label, icon }: TabItem): ReactElement {
    const isActive = name === activeName;
    const tone = isActive ? "ink" : "inverse";
    return (
      <Pressable
        key={name}
        role="tab"
        aria-selected={isActive}
        onPress={() => onSelect(name)}
        className={joinClasses(
          "min-h-12 flex-row items-center gap-3 rounded-full px-card active:opacity-70",
          isActive && "bg-white",
        )}
      >
        <Icon icon={icon} tone={tone} />
        <Text weight="semibold" tone={tone} className="flex-1">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className="bg-ink"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView className="w-56" contentContainerClassName="gap-card p-gutter">
        <View className="flex-row items-center gap-2.5 p-1.5">
          <View className="rounded-card bg-accent p-1.5">
            <BrandMark size={28} />
          </View>
          <Text variant="title" tone="inverse">
            {APP_NAME}
          </Text>
        </View>
        <View role="tablist" className="gap-1">
          {tabs.map(renderTab)}
        </View>
        {action && <Button {...action} />}
      </ScrollView>
    </View>
  );
}
