import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ConsumedInsets, SideRail, useIsWideLayout } from "@/components/ui";

import { useAdminTabs } from "./useAdminTabs";

/** By the first segment of a route's name. Any other route belongs to the "more" tab. */
const PARENT_TAB_NAMES: Record<string, string> = {
  totals: "index",
  session: "sessions",
  product: "products",
  "shelf-order": "products",
  user: "users",
};

interface AdminScreenLayoutProps {
  routeName: string;
  children: ReactNode;
}

function returnToTab(tabName: string): void {
  router.dismissTo(tabName === "index" ? "/admin" : `/admin/${tabName}`);
}

/** Keeps the side rail beside a screen that is pushed over the tabs, which draw their own. */
export function AdminScreenLayout({ routeName, children }: AdminScreenLayoutProps): ReactElement {
  const tabs = useAdminTabs();
  const hasRail = useIsWideLayout() && routeName !== "(tabs)";
  const [firstSegment = ""] = routeName.split("/");
  const activeName = PARENT_TAB_NAMES[firstSegment] ?? "more";

  return (
    <View className="flex-1 flex-row">
      {hasRail && <SideRail tabs={tabs} activeName={activeName} onSelect={returnToTab} />}
      <View className="flex-1">
        <ConsumedInsets edge={hasRail ? "left" : null}>{children}</ConsumedInsets>
      </View>
    </View>
  );
}
