import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Croissant from "lucide-react-native/icons/croissant";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, SectionHeading } from "@/components/ui";
import { useProducts, useShop } from "@/hooks/api";

/** What a new shop needs before its first session. It disappears once every step is done. */
export function SetupGuide(): ReactElement | null {
  const { t } = useTranslation(["dashboard", "common"]);
  const { staff } = useShop();
  const { products, query } = useProducts();
  const hasSeller = staff.some(({ role }) => role === "seller");
  const steps = [
    { name: "products", icon: Croissant, href: "/admin/products", isDone: products.length > 0 },
    { name: "users", icon: Users, href: "/admin/users", isDone: hasSeller },
  ] as const;
  if (!query.data || steps.every((step) => step.isDone)) return null;

  return (
    <>
      <SectionHeading title={t("setup.title")} />
      <RowGroup testID="setup-guide">
        {steps.map(({ name, icon, href, isDone }) => (
          <ListRow
            key={name}
            icon={isDone ? Check : icon}
            iconTone={isDone ? "good" : "accent"}
            title={t(`setup.${name}.title`)}
            subtitle={isDone ? t("common:done") : t(`setup.${name}.description`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
