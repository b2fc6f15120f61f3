import type { SessionDetail } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

type RecordedCount = SessionDetail["counts"][number];

/** Returns the function that names a count and says when it was made. */
export function useCountLabels(): (count: RecordedCount) => { title: string; subtitle: string } {
  const { t } = useTranslation(["review", "clerk"]);
  const { getStaffName } = useShop();
  const { formatTime } = useFormat();

  return ({ kind, occurredAt, lines, witnessId, isCancelled }) => ({
    title: t(`counts.kinds.${kind}`),
    subtitle: [
      formatTime(occurredAt),
      t("clerk:productCount", { count: lines.length }),
      witnessId && t("counts.witnessedBy", { name: getStaffName(witnessId) }),
      isCancelled && t("counts.cancelled"),
    ]
      .filter(Boolean)
      .join(" · "),
  });
}
