import { getActiveLockEnd, sumBy, type PendingDecisions } from "@fournil/domain";
import type { Href } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Lock from "lucide-react-native/icons/lock";
import PackageSearch from "lucide-react-native/icons/package-search";
import Scale from "lucide-react-native/icons/scale";
import Tag from "lucide-react-native/icons/tag";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserLock from "lucide-react-native/icons/user-lock";
import { useTranslation } from "react-i18next";

import type { IconComponent } from "@/components/ui";
import { useProducts, useServerNow, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

const SESSION_ITEM_KINDS = [
  { kind: "disputes", icon: Scale },
  { kind: "deliveryQueries", icon: PackageSearch },
  { kind: "refusedEntries", icon: Ban },
] as const;

const SESSION_QUEUES = [
  { state: "handed_over", countField: "handedOverSessionCount", icon: Bell },
  { state: "validated", countField: "validatedSessionCount", icon: Lock },
] as const;

export interface DecisionNotice {
  id: string;
  icon: IconComponent;
  lead: string;
  message: string;
  href: Href;
}

/** One notice for each thing that waits for the administrator, the most urgent first. */
export function useDecisionNotices(decisions: PendingDecisions | undefined): DecisionNotice[] {
  const { t } = useTranslation(["dashboard", "common"]);
  const { getStaffName } = useShop();
  const { productsById } = useProducts();
  const { formatQuantity } = useFormat();
  const now = useServerNow();
  const notices: DecisionNotice[] = [];
  if (!decisions) return notices;

  for (const user of decisions.lockedUsers) {
    // A lock expires without a write, so no change event refetches the list.
    if (!getActiveLockEnd(user, now)) continue;
    notices.push({
      id: user.id,
      icon: UserLock,
      lead: t("decisions.locked.lead", { name: getStaffName(user.id) }),
      message: t("decisions.locked.message"),
      href: `/admin/user/${user.id}`,
    });
  }

  for (const { kind, icon } of SESSION_ITEM_KINDS) {
    const items = decisions[kind];
    if (!items) continue;
    notices.push({
      id: kind,
      icon,
      lead: t(`decisions.${kind}.lead`, { count: items.count }),
      message: t(`decisions.${kind}.message`),
      href: `/admin/session/${items.sessionId}`,
    });
  }

  for (const { state, countField, icon } of SESSION_QUEUES) {
    const count = decisions[countField];
    if (count === 0) continue;
    notices.push({
      id: state,
      icon,
      lead: t("decisions.sessions.lead", { count }),
      message: t(`decisions.sessions.${state}`),
      href: { pathname: "/admin/sessions", params: { state } },
    });
  }

  for (const { section, lines } of decisions.unassignedStock) {
    const count = sumBy(lines, (line) => line.qty);
    notices.push({
      id: section,
      icon: TriangleAlert,
      lead: t("decisions.unassigned.lead", { count, qty: formatQuantity(count) }),
      message: t("decisions.unassigned.message", { section: t(`common:sections.${section}`) }),
      href: { pathname: "/admin/stock", params: { section } },
    });
  }

  for (const { sessionId, sellerId, productIds } of decisions.awaitedQuickCounts) {
    notices.push({
      id: sessionId,
      icon: Tag,
      lead: t("decisions.quickCount.lead"),
      message: t("decisions.quickCount.message", {
        count: productIds.length,
        name: getStaffName(sellerId),
        product: productsById.get(productIds[0] ?? "")?.name ?? "",
      }),
      href: `/admin/session/${sessionId}`,
    });
  }
  return notices;
}
