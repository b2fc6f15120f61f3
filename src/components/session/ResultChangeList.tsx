import type { ResultChange } from "@fournil/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { KeyValueRow, RowGroup, SectionHeading, Text } from "@/components/ui";

import { describeAuthorship } from "./describeLine";
import { useSessionFormatters } from "./useSessionFormatters";

function ResultChangeRow({ change }: { change: ResultChange }): ReactElement {
  const formatters = useSessionFormatters();
  const { t } = formatters;
  const deltas = [
    { label: t("common:expected"), amount: change.expectedDelta },
    { label: t("common:collected"), amount: change.collectedDelta },
    { label: t("result.excused"), amount: change.excusedDelta },
  ].filter(({ amount }) => amount !== 0);

  return (
    <View className="px-3.5 py-3" testID="result-change">
      <Text weight="semibold">{t(`changes.causes.${change.cause}`)}</Text>
      {change.productIds.length > 0 && (
        <Text variant="label" numberOfLines={3}>
          {change.productIds.map(formatters.getProductName).join(", ")}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {describeAuthorship(formatters, change)}
      </Text>
      {deltas.map(({ label, amount }) => (
        <KeyValueRow key={label} label={label} value={formatters.formatMoneyDelta(amount)} />
      ))}
      {deltas.length === 0 && <Text variant="label">{t("changes.sameAmounts")}</Text>}
    </View>
  );
}

/** Who changed a signed result, when, why and by how much. */
export function ResultChangeList({ changes }: { changes: ResultChange[] }): ReactElement | null {
  const { t } = useSessionFormatters();
  if (changes.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("changes.title")} />
      <RowGroup>
        {changes.map((change) => (
          <ResultChangeRow key={change.id} change={change} />
        ))}
      </RowGroup>
    </>
  );
}
