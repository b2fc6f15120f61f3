import { computeStock, sumBy, type Section } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useSectionTimeline } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { useProductLabels } from "./useProductLabels";

/** Warns of the deliveries that wait for the next seller of `section`, if there are any. */
export function UnassignedNotice({ section }: { section: Section }): ReactElement | null {
  const { t } = useTranslation(["clerk", "common"]);
  const { timeline } = useSectionTimeline(section);
  const { describeLines } = useProductLabels();
  const { formatQuantity } = useFormat();

  const lines = (timeline ? computeStock(timeline).lines : [])
    .filter((line) => line.unassignedQty > 0)
    .map(({ productId, unassignedQty }) => ({ productId, qty: unassignedQty }));
  if (lines.length === 0) return null;

  const count = sumBy(lines, (line) => line.qty);
  const goods =
    lines.length === 1
      ? describeLines(lines)
      : t("itemCount", { count, qty: formatQuantity(count) });
  return (
    <Notice tone="warning" lead={t("unassigned.lead", { goods, count })} testID="unassigned-notice">
      {t("unassigned.description", { section: t(`common:sections.${section}`) })}
    </Notice>
  );
}
