import { filterBySession, getCountCoverage, listCurrentPayments } from "@fournil/domain";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, Figure, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";

import type { OpenSessionProps } from "./OpenSessionGate";

interface SummaryFigureProps {
  label: string;
  value: string;
  caption: string;
  align: "left" | "right";
  onPress: () => void;
  testID: string;
}

function SummaryFigure({
  label,
  value,
  caption,
  align,
  onPress,
  testID,
}: SummaryFigureProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="flex-1 active:opacity-70">
      <Text variant="label" tone="inverse" align={align}>
        {label}
      </Text>
      <Figure value={value} size="lg" tone="inverse" align={align} testID={testID} />
      <Text variant="caption" tone="inverse" align={align}>
        {caption}
      </Text>
    </Pressable>
  );
}

/** The takings so far and the expected amount. Each figure opens what it is made of. */
export function DutySummary({ timeline, span, pendingIds }: OpenSessionProps): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const { currencyLabel, formatAmount, formatMoney } = useFormat();
  const formatRecentTime = useRecentTimeFormat();
  const { session, totals } = span;
  const { countedAt, uncountedProductCount } = useMemo(() => getCountCoverage(span), [span]);
  const payments = listCurrentPayments(filterBySession(timeline.ledger.payments, session.id));

  const notes: string[] = [];
  if (totals.shortfall > 0)
    notes.push(t("summary.owed", { amount: formatMoney(totals.shortfall) }));
  if (countedAt === null) notes.push(t("summary.noCountYet"));
  else if (uncountedProductCount > 0) {
    notes.push(t("summary.uncounted", { count: uncountedProductCount }));
  }
  if (pendingIds.size > 0) notes.push(t("summary.pending", { count: pendingIds.size }));

  return (
    <Card variant="solid" tone="accent" className="gap-2.5" testID="duty-summary">
      <View className="flex-row gap-3">
        <SummaryFigure
          label={t("summary.takings")}
          value={formatAmount(totals.collected)}
          caption={`${currencyLabel} · ${t("summary.entryCount", { count: payments.length })}`}
          align="left"
          onPress={() => router.navigate("/seller/takings")}
          testID="home-collected"
        />
        <SummaryFigure
          label={t("common:expected")}
          value={formatAmount(totals.expected)}
          caption={
            countedAt
              ? t("summary.countedAt", { time: formatRecentTime(countedAt) })
              : t("summary.notCounted")
          }
          align="right"
          onPress={() => router.push(`/seller/explanation/${session.id}`)}
          testID="home-expected"
        />
      </View>
      {notes.length > 0 && (
        <View className="border-t border-white/30 pt-2.5">
          <Text variant="caption" tone="inverse">
            {notes.join(" ")}
          </Text>
        </View>
      )}
    </Card>
  );
}
