import type { SessionSummary } from "@fournil/domain";
import type { ReactElement } from "react";

import { Badge, BadgeRow, type Tone } from "@/components/ui";
import { joinDetails } from "@/utils/joinDetails";

import { openSessionReview } from "../openSessionReview";
import { useReportFormatters, type ReportFormatters } from "../useReportFormatters";
import { formatSessionHours } from "./statement";

function describeResult(
  { t, formatAmount }: ReportFormatters,
  { state, totals }: SessionSummary,
): { label: string; tone: Tone } {
  if (state === "open") return { label: t("result.onDuty"), tone: "accent" };
  if (totals.shortfall > 0) {
    return {
      label: t("result.shortfall", { amount: formatAmount(totals.shortfall) }),
      tone: "danger",
    };
  }
  if (totals.surplus > 0) {
    return { label: t("result.surplus", { amount: formatAmount(totals.surplus) }), tone: "info" };
  }
  return { label: t("result.noShortfall"), tone: "good" };
}

export function StatementRow({ session }: { session: SessionSummary }): ReactElement {
  const formatters = useReportFormatters();
  const { t, formatDay, formatMoney, formatAmount } = formatters;
  const { expected, excused } = session.totals;
  const status = joinDetails(
    formatSessionHours(formatters, session),
    t(`common:sessionStates.${session.state}`),
  );
  const amounts = joinDetails(
    t("result.sold", { amount: formatMoney(expected) }),
    excused > 0 && t("result.excused", { amount: formatAmount(excused) }),
  );

  return (
    <BadgeRow
      title={formatDay(session.openedAt)}
      subtitle={`${status}\n${amounts}`}
      badge={<Badge {...describeResult(formatters, session)} />}
      onPress={() => openSessionReview(session.id)}
      testID="statement-session"
    />
  );
}
