import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <Screen>
      <EmptyState
        icon={MapPinOff}
        title={t("notFound.title")}
        action={{ label: t("notFound.goHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
