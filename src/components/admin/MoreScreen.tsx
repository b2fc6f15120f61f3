import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import PackageSearch from "lucide-react-native/icons/package-search";
import Printer from "lucide-react-native/icons/printer";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Server from "lucide-react-native/icons/server";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  joinClasses,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  useIsWideLayout,
} from "@/components/ui";
import { useAccount, useShop } from "@/hooks/api";

const LINK_GROUPS = [
  {
    name: "shop",
    tone: "accent",
    links: [
      { name: "stock", href: "/admin/stock", icon: Store },
      { name: "movements", href: "/admin/movements", icon: ArrowDownUp },
      { name: "blankSheet", href: "/admin/blank-sheet", icon: Printer },
    ],
  },
  {
    name: "reports",
    tone: "info",
    links: [
      { name: "trace", href: "/admin/trace", icon: PackageSearch },
      { name: "statement", href: "/admin/statement", icon: FileText },
      { name: "export", href: "/admin/export", icon: FileSpreadsheet },
    ],
  },
  {
    name: "records",
    tone: "good",
    links: [
      { name: "audit", href: "/admin/audit", icon: ScrollText },
      { name: "verify", href: "/admin/verify", icon: ShieldCheck },
      { name: "backups", href: "/admin/backups", icon: DatabaseBackup },
    ],
  },
  {
    name: "configuration",
    tone: "neutral",
    links: [
      { name: "settings", href: "/admin/settings", icon: Settings },
      { name: "import", href: "/admin/import", icon: FileUp },
      { name: "server", href: "/admin/server", icon: Server },
    ],
  },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const account = useAccount();
  const { businessName } = useShop().settings;
  const isWide = useIsWideLayout();

  return (
    <Screen title={t("more.title")} subtitle={businessName} width="wide">
      <RowGroup>
        <ListRow
          icon={User}
          title={account.name}
          subtitle={t("more.profile")}
          onPress={() => router.push("/admin/profile")}
        />
      </RowGroup>
      <View className={joinClasses("mt-1 gap-4", isWide && "flex-row flex-wrap")}>
        {LINK_GROUPS.map((group) => (
          <View key={group.name} className={joinClasses("gap-2", isWide && "w-2/5 grow")}>
            <SectionHeading title={t(`more.groups.${group.name}`)} />
            <RowGroup>
              {group.links.map(({ name, href, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  iconTone={group.tone}
                  title={t(`more.links.${name}.title`)}
                  subtitle={t(`more.links.${name}.hint`)}
                  onPress={() => router.push(href)}
                />
              ))}
            </RowGroup>
          </View>
        ))}
      </View>
    </Screen>
  );
}
