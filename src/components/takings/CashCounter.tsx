import { listDenominations, sumDenominations } from "@fournil/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, KeyValueRow, NumberField, RowGroup, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

const MAX_COUNT_DIGITS = 4;

interface CashCounterProps {
  /** Keeps the typed counts while false. */
  visible: boolean;
  onChangeTotal: (total: number) => void;
}

/** A collapsible counter of notes and coins. It renders nothing for a currency without a list. */
export function CashCounter({ visible, onChangeTotal }: CashCounterProps): ReactElement | null {
  const { t } = useTranslation(["takings", "common"]);
  const { formatAmount, formatMoney } = useFormat();
  const denominations = listDenominations(useShop().settings.currency);
  const [isExpanded, setIsExpanded] = useState(false);
  const [counts, setCounts] = useState<ReadonlyMap<number, number | null>>(new Map());
  if (!visible || denominations.length === 0) return null;

  function changeCount(denomination: number, count: number | null): void {
    const nextCounts = new Map(counts).set(denomination, count);
    setCounts(nextCounts);
    onChangeTotal(sumDenominations(nextCounts));
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch flex-row items-center gap-2 active:opacity-60"
      >
        <Text weight="semibold" className="flex-1">
          {t("counter.title")}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Pressable>
      {isExpanded && (
        <RowGroup testID="cash-counter">
          {denominations.map((denomination) => {
            const count = counts.get(denomination) ?? null;
            return (
              <View key={denomination} className="flex-row items-center gap-2 px-3.5 py-1">
                <Text weight="semibold" tabular className="w-[27%]">
                  {formatAmount(denomination)}
                </Text>
                <Text tone="muted" aria-hidden>
                  ×
                </Text>
                <NumberField
                  label={t("counter.count", { denomination: formatMoney(denomination) })}
                  hideLabel
                  size="sm"
                  align="center"
                  maxDigits={MAX_COUNT_DIGITS}
                  value={count}
                  onChange={(nextCount) => changeCount(denomination, nextCount)}
                  className="w-20"
                />
                <Text tone={count ? "ink" : "muted"} align="right" tabular className="flex-1">
                  {formatAmount(denomination * (count ?? 0))}
                </Text>
              </View>
            );
          })}
          <View className="px-3.5 py-2">
            <KeyValueRow
              label={t("common:total")}
              value={formatMoney(sumDenominations(counts))}
              strong
            />
          </View>
        </RowGroup>
      )}
    </View>
  );
}
