import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";

import { MOVEMENT_ICONS, RECORDED_TYPES } from "./movementTypes";
import { useRolePath } from "./useRolePath";

export function NewMovementTiles(): ReactElement {
  const { t } = useTranslation("clerk");
  const rolePath = useRolePath();

  return (
    <View className="flex-row gap-2">
      {RECORDED_TYPES.map((type) => (
        <Card
          key={type}
          variant="solid"
          tone={type === "receipt" ? "accent" : "neutral"}
          onPress={() => router.navigate(`${rolePath}/${type}`)}
          className="flex-1 justify-between gap-3"
        >
          <Icon icon={MOVEMENT_ICONS[type]} size="xl" tone="inverse" />
          <Text variant="heading" tone="inverse">
            {t(`${type}.new`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
