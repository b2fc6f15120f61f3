import { getShopTime } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BadgeRow } from "@/components/ui";
import { useShop } from "@/hooks/api";
import type { ListedMovement } from "@/hooks/api/useMovements";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

import { MovementBadge } from "./MovementBadge";
import { MOVEMENT_ICONS, MOVEMENT_TONES } from "./movementTypes";
import { useProductLabels } from "./useProductLabels";
import { useRolePath } from "./useRolePath";

/** A receipt or a return, which opens its lines. */
export function MovementRow({ movement }: { movement: ListedMovement }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { getStaffName, settings } = useShop();
  const { formatTime } = useFormat();
  const { describeLines } = useProductLabels();
  const rolePath = useRolePath();

  const { id, type, lines, sellerId, occurredAt } = movement;
  const activeLines = lines.filter((line) => !line.reversal);
  const isReversed = activeLines.length === 0;
  const reversedCount = lines.length - activeLines.length;
  const details = [
    formatTime(occurredAt),
    type === "return" && sellerId
      ? t("row.fromSeller", { name: getStaffName(sellerId) })
      : t(`common:sections.${movement.section}`),
    movement.isCorrection && t("row.correction"),
    movement.isLate && t("row.late"),
    !isReversed && reversedCount > 0 && t("row.correctedLines", { count: reversedCount }),
  ];

  function openMovement(): void {
    const { day } = getShopTime(occurredAt, settings.timeZone);
    router.push({ pathname: `${rolePath}/movement/[id]`, params: { id, day } });
  }

  return (
    <BadgeRow
      icon={MOVEMENT_ICONS[type]}
      iconTone={isReversed ? "neutral" : MOVEMENT_TONES[type]}
      title={describeLines(isReversed ? lines : activeLines)}
      subtitle={joinDetails(...details)}
      strikethrough={isReversed}
      badge={<MovementBadge movement={movement} />}
      chevron={false}
      onPress={openMovement}
      testID="movement-row"
    />
  );
}
