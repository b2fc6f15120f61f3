import type { SessionDetail } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MOVEMENT_ICONS, RECORDED_TYPES } from "@/components/movements/movementTypes";
import { Button } from "@/components/ui";

export function ForgottenMovementButtons({
  session,
}: {
  session: SessionDetail;
}): ReactElement | null {
  const { t } = useTranslation("review");
  if (session.state !== "handed_over") return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {RECORDED_TYPES.map((type) => (
        <Button
          key={type}
          label={t(`forgotten.${type}.action`)}
          icon={MOVEMENT_ICONS[type]}
          variant="outline"
          size="sm"
          onPress={() =>
            router.push(`/admin/session/${session.id}/forgotten-movement?type=${type}`)
          }
          className="max-w-full grow"
        />
      ))}
    </View>
  );
}
