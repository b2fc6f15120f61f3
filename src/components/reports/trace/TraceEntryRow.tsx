import type { TraceEntry } from "@fournil/domain";
import { memo, type ReactElement } from "react";

import { ListRow, Text } from "@/components/ui";
import { joinDetails } from "@/utils/joinDetails";

import { openSessionReview } from "../openSessionReview";
import { RowFigure } from "../RowFigure";
import { useReportFormatters } from "../useReportFormatters";
import { describeEntry, formatChange } from "./describeEntry";

export const TraceEntryRow = memo(function TraceEntryRow({
  entry,
}: {
  entry: TraceEntry;
}): ReactElement {
  const formatters = useReportFormatters();
  const { icon, tone, title, actors, explanation, alert } = describeEntry(formatters, entry);
  const { sessionId, change } = entry;

  const subtitle = (
    <>
      {joinDetails(formatters.formatDayAndTime(entry.occurredAt, "date"), actors)}
      {explanation ? `\n${explanation}` : null}
      {alert && (
        <Text variant="caption" weight="semibold" tone={alert.tone}>
          {`\n${alert.text}`}
        </Text>
      )}
    </>
  );

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={subtitle}
      strikethrough={entry.kind === "movement" && entry.reversal !== null}
      right={
        <RowFigure
          value={formatters.formatQuantity(entry.balance)}
          caption={change === 0 ? undefined : formatChange(formatters, change)}
        />
      }
      chevron={false}
      onPress={sessionId ? () => openSessionReview(sessionId) : undefined}
      testID="trace-entry"
    />
  );
});
