import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";

import { joinClasses } from "../joinClasses";

interface OptionalPressableProps extends ViewProps {
  onPress?: () => void;
}

/** Renders a button when `onPress` is set, and a plain view otherwise. */
export function OptionalPressable({
  onPress,
  className,
  ...viewProps
}: OptionalPressableProps): ReactElement {
  if (!onPress) return <View className={className} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClasses(className, "active:opacity-70")}
      {...viewProps}
    />
  );
}
