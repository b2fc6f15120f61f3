import type { ReactElement } from "react";

import { useAdminTabs } from "@/components/admin/useAdminTabs";
import { TabNavigator } from "@/components/ui";

export default function AdminTabsLayout(): ReactElement {
  const tabs = useAdminTabs();
  return <TabNavigator railWhenWide tabs={tabs} />;
}
