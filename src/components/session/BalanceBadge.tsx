import type { SessionTotals } from "@fournil/domain";
import type { ReactElement } from "react";

import { Badge } from "@/components/ui";

import { describeBalance } from "./describeResult";
import { useSessionFormatters } from "./useSessionFormatters";

export function BalanceBadge({ totals }: { totals: SessionTotals }): ReactElement {
  const formatters = useSessionFormatters();
  const { label, amount, tone } = describeBalance(formatters, totals);
  return (
    <Badge label={amount > 0 ? `${label} ${formatters.formatMoney(amount)}` : label} tone={tone} />
  );
}
