import type { SessionDetail, SessionTotals } from "@fournil/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { joinDetails } from "@/utils/joinDetails";

/** The longest formatted amount that stays legible with three tiles on a phone's row. */
const MAX_COMPACT_AMOUNT_LENGTH = 7;

function BalanceTile({ totals }: { totals: SessionTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { shortfall, surplus } = totals;
  if (surplus > 0) {
    return (
      <StatTile
        label={t("surplus")}
        value={formatAmount(surplus)}
        tone="info"
        testID="review-surplus"
      />
    );
  }
  return (
    <StatTile
      label={t("shortfall")}
      value={formatAmount(shortfall)}
      tone={shortfall > 0 ? "danger" : "good"}
      testID="review-shortfall"
    />
  );
}

interface SessionFiguresProps {
  session: SessionDetail;
  /** Rendered beside the caption. */
  badge: ReactNode;
}

export function SessionFigures({ session, badge }: SessionFiguresProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { formatAmount, formatPercent, currencyLabel } = useFormat();
  const { expected, collected, shortfall, shortfallRate, excused, remainingShortfall } =
    session.totals;
  // Before the outgoing count, the gap between expected and collected is not a shortfall.
  const isCounted = session.cutOffAt !== null;
  const hasLongAmount = [expected, collected].some(
    (amount) => formatAmount(amount).length > MAX_COMPACT_AMOUNT_LENGTH,
  );
  const balanceTile = isCounted && <BalanceTile totals={session.totals} />;
  const captions = [
    t("figures.currency", { currency: currencyLabel }),
    isCounted && shortfall > 0 && t("figures.rate", { rate: formatPercent(shortfallRate) }),
  ];

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        <StatTile
          label={t(isCounted ? "common:expected" : "figures.expectedSoFar")}
          value={formatAmount(expected)}
          testID="review-expected"
        />
        <StatTile
          label={t("common:collected")}
          value={formatAmount(collected)}
          testID="review-collected"
        />
        {!hasLongAmount && balanceTile}
      </View>
      {hasLongAmount && balanceTile && <View className="flex-row">{balanceTile}</View>}
      {excused > 0 && (
        <View className="flex-row gap-1.5">
          <StatTile
            label={t("figures.excused")}
            value={formatAmount(excused)}
            testID="review-excused"
          />
          <StatTile
            label={t("figures.remaining")}
            value={formatAmount(remainingShortfall)}
            tone={remainingShortfall > 0 ? "danger" : "good"}
            testID="review-remaining"
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {joinDetails(...captions)}
        </Text>
        {badge}
      </View>
    </View>
  );
}
