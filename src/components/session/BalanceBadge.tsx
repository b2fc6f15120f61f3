import type { SessionTotals } from "@fournil/domain";
import type { ReactElement } from "react";

import { Badge } from "@/components/ui";

import { describeBalance } from "./describeResult";
import { useSessionWording } from "./useSessionWording";

export function BalanceBadge({ totals }: { totals: SessionTotals }): ReactElement {
  const wording = useSessionWording();
  const { label, amount, tone } = describeBalance(wording, totals);
  return (
    <Badge label={amount > 0 ? `${label} ${wording.formatMoney(amount)}` : label} tone={tone} />
  );
}
