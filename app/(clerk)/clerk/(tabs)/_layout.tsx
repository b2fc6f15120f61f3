import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Plus from "lucide-react-native/icons/plus";
import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabNavigator } from "@/components/ui";

export default function ClerkTabsLayout(): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("tabs.movements"), icon: ArrowDownUp },
        { name: "stock", label: t("tabs.stock"), icon: Store },
        { name: "profile", label: t("tabs.profile"), icon: User },
      ]}
      action={{
        label: t("tabs.addReceipt"),
        icon: Plus,
        onPress: () => router.navigate("/clerk/receipt"),
      }}
    />
  );
}
