import { TRACE_TERMS, type TraceSummary } from "@fournil/domain";
import type { ReactElement } from "react";

import { Card, Divider, KeyValueRow, type TextTone } from "@/components/ui";

import { useReportFormatters } from "../useReportFormatters";
import { formatChange } from "./describeEntry";

type TermName = (typeof TRACE_TERMS)[number]["name"];

const ALWAYS_SHOWN_TERMS: TermName[] = ["received", "returned", "sold"];
const TERM_TONES: Partial<Record<TermName, TextTone>> = { lost: "danger", disputed: "warning" };

export function TraceReconciliation({ summary }: { summary: TraceSummary }): ReactElement {
  const formatters = useReportFormatters();
  const { t, formatQuantity, formatMoney } = formatters;
  const terms = TRACE_TERMS.filter(
    ({ name }) => summary[name] !== 0 || ALWAYS_SHOWN_TERMS.includes(name),
  );

  return (
    <Card testID="trace-reconciliation">
      <KeyValueRow
        label={t("trace.terms.opening")}
        value={formatQuantity(summary.opening)}
        strong
      />
      {terms.map(({ name, sign }) => (
        <KeyValueRow
          key={name}
          label={t(`trace.terms.${name}`, { soldValue: formatMoney(summary.soldValue) })}
          value={formatChange(formatters, sign * summary[name])}
          tone={TERM_TONES[name]}
        />
      ))}
      <Divider className="my-1" />
      <KeyValueRow
        label={t("trace.terms.closing")}
        value={formatQuantity(summary.closing)}
        strong
      />
    </Card>
  );
}
