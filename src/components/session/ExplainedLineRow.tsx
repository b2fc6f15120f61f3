import type { ExplainedLine } from "@fournil/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

import { describeLineSum, describeRemark } from "./describeLine";
import type { SessionFormatters } from "./useSessionFormatters";

interface ExplainedLineRowProps extends ExplainedLine {
  formatters: SessionFormatters;
}

export const ExplainedLineRow = memo(function ExplainedLineRow({
  line,
  remarks,
  formatters,
}: ExplainedLineRowProps): ReactElement {
  return (
    <View className="gap-1 px-3.5 py-3" testID="explained-line">
      <View className="flex-row items-start gap-3">
        <Text weight="semibold" className="flex-1">
          {formatters.getProductName(line.productId)}
          <Text variant="caption" tone="muted">
            {` ·\u00a0${formatters.formatMoney(line.unitPrice)}`}
          </Text>
        </Text>
        <Text weight="bold" align="right" tabular>
          {formatters.formatMoney(line.expected)}
        </Text>
      </View>
      <Text variant="label">{describeLineSum(formatters, line)}</Text>
      {remarks.map((remark, index) => (
        <Text key={index} variant="caption" tone="warning">
          {describeRemark(formatters, remark)}
        </Text>
      ))}
    </View>
  );
});
