import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Spinner } from "../display/Spinner";
import { Text } from "../text/Text";

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation("ui");

  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <Spinner size="large" />
      <Text variant="label" tone="muted" align="center">
        {label ?? t("loading")}
      </Text>
    </View>
  );
}
