import type { SessionTotals, SessionView } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Divider, Figure, KeyValueRow, Text } from "@/components/ui";

import {
  describeBalance,
  describeExcusedTotals,
  describeItemCount,
  describeMethodTotals,
} from "./describeResult";
import { useSessionFormatters } from "./useSessionFormatters";

interface SessionResultProps {
  session: Pick<SessionView, "totals" | "cutOffAt">;
}

function BalanceCard({ totals }: { totals: SessionTotals }): ReactElement {
  const formatters = useSessionFormatters();
  const { label, detail, amount, tone } = describeBalance(formatters, totals);

  return (
    <Card variant="tinted" tone={tone} testID="result-balance">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold" tone={tone}>
            {label}
          </Text>
          <Text variant="caption" tone={tone}>
            {detail}
          </Text>
        </View>
        <View className="max-w-[60%]">
          <Figure
            value={formatters.formatAmount(amount)}
            size="lg"
            tone={tone}
            align="right"
            testID="result-balance-amount"
          />
          <Text variant="micro" tone={tone} align="right">
            {formatters.currencyLabel}
          </Text>
        </View>
      </View>
      {describeExcusedTotals(formatters, totals).map((row) => (
        <KeyValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

/** A session's figures. The shortfall or surplus appears once the outgoing count is signed. */
export function SessionResult({ session: { totals, cutOffAt } }: SessionResultProps): ReactElement {
  const formatters = useSessionFormatters();
  const { t, formatMoney } = formatters;
  const isSigned = cutOffAt !== null;

  return (
    <View className="gap-2.5" testID="session-result">
      <Card>
        <KeyValueRow
          label={isSigned ? t("common:sold") : t("result.soldSoFar")}
          value={describeItemCount(formatters, totals.soldQty)}
          testID="result-sold"
        />
        <KeyValueRow
          label={isSigned ? t("common:expected") : t("result.expectedSoFar")}
          value={formatMoney(totals.expected)}
          testID="result-expected"
        />
        <Divider className="my-2" />
        {describeMethodTotals(formatters, totals).map((row) => (
          <KeyValueRow key={row.label} {...row} />
        ))}
        <KeyValueRow
          label={t("common:collected")}
          value={formatMoney(totals.collected)}
          testID="result-collected"
        />
      </Card>
      {isSigned && <BalanceCard totals={totals} />}
    </View>
  );
}
