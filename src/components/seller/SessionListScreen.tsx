import type { AggregateTotals } from "@fournil/domain";
import dayjs from "dayjs";
import History from "lucide-react-native/icons/history";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeExcusedTotals } from "@/components/session/describeResult";
import { useSessionFormatters } from "@/components/session/useSessionFormatters";
import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  Card,
  CardList,
  EmptyState,
  KeyValueRow,
  MonthNavigator,
  Screen,
  StatTile,
  Text,
} from "@/components/ui";
import { useAccount, useToday } from "@/hooks/api";
import { useStatement } from "@/hooks/api/useSessions";

import { SessionRow } from "./SessionRow";

function MonthTotals({ totals }: { totals: AggregateTotals }): ReactElement {
  const { t } = useTranslation("seller");
  const formatters = useSessionFormatters();
  const { currencyLabel, formatAmount, formatPercent } = formatters;

  return (
    <View className="gap-2">
      <View className="flex-row">
        <StatTile
          label={t("sessions.soldValue")}
          value={formatAmount(totals.soldValue)}
          caption={`${currencyLabel} · ${t("sessions.count", { count: totals.sessionCount })}`}
          tone="accent"
          testID="month-sold"
        />
      </View>
      <View className="flex-row gap-2">
        <StatTile
          label={t("sessions.shortfalls")}
          value={formatAmount(totals.shortfall)}
          caption={`${currencyLabel} · ${formatPercent(totals.shortfallRate)}`}
          tone={totals.shortfall > 0 ? "danger" : "neutral"}
          testID="month-shortfall"
        />
        <StatTile
          label={t("sessions.surpluses")}
          value={formatAmount(totals.surplus)}
          caption={currencyLabel}
          tone={totals.surplus > 0 ? "info" : "neutral"}
          testID="month-surplus"
        />
      </View>
      {totals.excused > 0 && (
        <Card padded={false} className="px-3 py-1.5">
          {describeExcusedTotals(formatters, totals).map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
        </Card>
      )}
      <Text variant="caption" tone="muted">
        {t("sessions.totalsHint")}
      </Text>
    </View>
  );
}

export function SessionListScreen(): ReactElement {
  const { t } = useTranslation("seller");
  const { id, name } = useAccount();
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const month = chosenMonth ?? dayjs(today).format("YYYY-MM");
  const query = useStatement(id, month);
  const statement = query.data;
  const sessions = [...(statement?.sessions ?? [])].reverse();

  return (
    <Screen title={t("sessions.title")} subtitle={name} scroll={false}>
      <CardList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SessionRow session={item} />}
        header={
          <>
            <MonthNavigator month={month} maxDay={today} onChange={setChosenMonth} />
            {statement && sessions.length > 0 && <MonthTotals totals={statement.totals} />}
          </>
        }
        empty={
          statement ? (
            <EmptyState
              icon={History}
              title={t("sessions.emptyTitle")}
              description={t("sessions.emptyDescription")}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        testID="session-list"
      />
    </Screen>
  );
}
