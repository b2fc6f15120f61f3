import type { ReactElement } from "react";
import { View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Chip, Text } from "@/components/ui";

import type { StandIn } from "./client";

const SWITCH_NAMES = ["offline", "slow", "rejecting"] as const;

export function SwitchBar({ switches }: Pick<StandIn, "switches">): ReactElement {
  const values = useStore(switches);
  return (
    <View
      className="flex-row items-center justify-center gap-2 border-t border-border bg-white"
      style={{ paddingBottom: initialWindowMetrics?.insets.bottom }}
    >
      <Text variant="caption" tone="muted">
        Stand-in
      </Text>
      {SWITCH_NAMES.map((name) => (
        <Chip
          key={name}
          label={name}
          selected={values[name]}
          onPress={() => switches.setState({ [name]: !values[name] })}
        />
      ))}
    </View>
  );
}
