import type { SessionTotals } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

export function BalanceBadge({ totals }: { totals: SessionTotals }): ReactElement {
  const { t } = useTranslation("review");
  const { formatMoney } = useFormat();
  if (totals.shortfall > 0) {
    return (
      <Badge
        tone="danger"
        label={t("balance.shortfall", { amount: formatMoney(totals.shortfall) })}
      />
    );
  }
  if (totals.surplus > 0) {
    return (
      <Badge tone="info" label={t("balance.surplus", { amount: formatMoney(totals.surplus) })} />
    );
  }
  return <Badge tone="good" label={t("balance.none")} />;
}
