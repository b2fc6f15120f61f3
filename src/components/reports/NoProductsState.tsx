import { router } from "expo-router";
import Croissant from "lucide-react-native/icons/croissant";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";

export function NoProductsState(): ReactElement {
  const { t } = useTranslation("reports");

  return (
    <EmptyState
      icon={Croissant}
      title={t("noProducts.title")}
      action={{ label: t("noProducts.action"), onPress: () => router.dismissTo("/admin/products") }}
    />
  );
}
