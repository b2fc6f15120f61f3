import type { TraceSummary } from "@fournil/domain";
import type { ReactElement } from "react";

import { ListRow, Notice, RowGroup, SectionHeading } from "@/components/ui";
import { joinDetails } from "@/utils/joinDetails";

import { openSessionReview } from "../openSessionReview";
import { useReportFormatters } from "../useReportFormatters";
import { describeDispute } from "./describeEntry";

export function TraceLosses({ summary }: { summary: TraceSummary }): ReactElement {
  const formatters = useReportFormatters();
  const { t, formatDayAndTime, formatQuantity } = formatters;
  const { lossCount, largestLosses } = summary;
  if (lossCount === 0) return <Notice tone="good">{t("trace.noLosses")}</Notice>;

  const shownCount = largestLosses.length;
  return (
    <>
      <SectionHeading
        title={t("trace.losses")}
        detail={
          shownCount < lossCount
            ? t("trace.largestLosses", {
                shownCount: formatQuantity(shownCount),
                lossCount: formatQuantity(lossCount),
              })
            : undefined
        }
      />
      <RowGroup testID="trace-losses">
        {largestLosses.map((loss) => {
          const { title, icon, tone, actors } = describeDispute(formatters, loss);
          return (
            <ListRow
              key={loss.id}
              icon={icon}
              iconTone={tone}
              title={title}
              subtitle={joinDetails(formatDayAndTime(loss.occurredAt, "date"), actors)}
              onPress={() => openSessionReview(loss.sessionId)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
