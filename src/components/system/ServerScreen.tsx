import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/ui";
import { useClockComparison } from "@/hooks/api/useClockComparison";

import { ServerAddresses } from "./ServerAddresses";
import { ServerClock } from "./ServerClock";

export function ServerScreen(): ReactElement {
  const { t } = useTranslation("system");
  const isClockFirst = useClockComparison().skew !== null;

  return (
    <Screen back title={t("server.title")}>
      <View className="gap-5">
        {isClockFirst && <ServerClock />}
        <ServerAddresses />
        {!isClockFirst && <ServerClock />}
      </View>
    </Screen>
  );
}
