import { router, type ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../controls/Button";
import { EmptyState } from "./EmptyState";

/** The fallback of a route: `export { ScreenError as ErrorBoundary } from "@/components/ui"`. */
export function ScreenError({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(["ui", "common"]);

  function navigateHome(): void {
    router.replace("/");
    void retry();
  }

  return (
    <View role="alert" className="flex-1 bg-white">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t("screenError.title")}
        description={t("screenError.description")}
        action={{ label: t("common:retry"), onPress: retry }}
      >
        <Button label={t("screenError.goHome")} variant="outline" onPress={navigateHome} />
      </EmptyState>
    </View>
  );
}
