import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice, SectionHeading, StatTile } from "@/components/ui";

import { useReportFormatters } from "../useReportFormatters";
import { describeUnclosedSessions, type Statement } from "./statement";

export function StatementTotals({ statement }: { statement: Statement }): ReactElement {
  const formatters = useReportFormatters();
  const { t, currencyLabel, formatAmount, formatPercent, formatQuantity } = formatters;
  const { totals } = statement;
  const unclosedMessage = describeUnclosedSessions(formatters, statement);

  return (
    <>
      <SectionHeading
        title={t("statement.summary")}
        detail={t("common:inCurrency", { currencyLabel })}
      />
      <View className="gap-2" testID="statement-totals">
        <View className="flex-row gap-2">
          <StatTile
            label={t("common:sold")}
            value={formatAmount(totals.soldValue)}
            caption={t("statement.unitCount", {
              count: totals.soldQty,
              qty: formatQuantity(totals.soldQty),
            })}
          />
          <StatTile
            label={t("statement.shortfalls")}
            value={formatAmount(totals.shortfall)}
            caption={t("statement.rate", { rate: formatPercent(totals.shortfallRate) })}
            tone={totals.shortfall > 0 ? "danger" : "good"}
          />
        </View>
        <View className="flex-row gap-2">
          <StatTile
            label={t("statement.excused")}
            value={formatAmount(totals.excused)}
            caption={t("statement.notExcusedAmount", {
              amount: formatAmount(totals.remainingShortfall),
            })}
          />
          <StatTile
            label={t("statement.surpluses")}
            value={formatAmount(totals.surplus)}
            caption={t("statement.summedApart")}
            tone={totals.surplus > 0 ? "info" : "neutral"}
          />
        </View>
      </View>
      {unclosedMessage && <Notice tone="neutral">{unclosedMessage}</Notice>}
    </>
  );
}
