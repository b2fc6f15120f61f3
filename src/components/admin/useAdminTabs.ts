import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Croissant from "lucide-react-native/icons/croissant";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import type { TabItem } from "@/components/ui";

export function useAdminTabs(): TabItem[] {
  const { t } = useTranslation("auth");
  return [
    { name: "index", label: t("tabs.dashboard"), icon: ChartColumn },
    { name: "sessions", label: t("tabs.sessions"), icon: ClipboardCheck },
    { name: "products", label: t("tabs.products"), icon: Croissant },
    { name: "users", label: t("tabs.users"), icon: Users },
    { name: "more", label: t("tabs.more"), icon: Ellipsis },
  ];
}
