import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabNavigator } from "@/components/ui";

export default function SellerTabsLayout(): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("tabs.shelf"), icon: Store },
        { name: "takings", label: t("tabs.takings"), icon: Wallet },
        { name: "sessions", label: t("tabs.sessions"), icon: History },
        { name: "profile", label: t("tabs.profile"), icon: User },
      ]}
      action={{
        label: t("tabs.recordTakings"),
        icon: Plus,
        onPress: () => router.navigate("/seller/record-takings"),
      }}
    />
  );
}
