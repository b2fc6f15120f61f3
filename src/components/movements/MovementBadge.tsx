import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingBadge } from "@/components/offline/PendingBadge";
import { Badge } from "@/components/ui";
import { useShop } from "@/hooks/api";
import type { ListedMovement } from "@/hooks/api/useMovements";

export function MovementBadge({ movement }: { movement: ListedMovement }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { getStaffName } = useShop();
  const { isPending, lines, reason, sellerId } = movement;

  if (isPending) return <PendingBadge />;
  if (lines.every((line) => line.reversal)) {
    const isCorrected = lines.some((line) => line.reversal?.correctedQty);
    return <Badge label={t(isCorrected ? "badges.corrected" : "badges.reversed")} />;
  }
  if (reason) return <Badge label={t(`common:returnReasons.${reason}`)} tone="accent" />;
  if (!sellerId) return <Badge label={t("badges.unassigned")} tone="warning" />;
  return <Badge label={t("badges.assigned", { name: getStaffName(sellerId) })} tone="good" />;
}
