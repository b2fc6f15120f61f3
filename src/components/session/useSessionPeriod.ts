import type { SessionRecord } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";

/** Returns the function that formats a session's hours: "06:02 to 14:05" or "since 06:02". */
export function useSessionPeriod(): (
  session: Pick<SessionRecord, "openedAt" | "cutOffAt">,
) => string {
  const { t } = useTranslation("session");
  const { formatTime, formatDay, formatDayAndTime } = useFormat();

  return ({ openedAt, cutOffAt }) => {
    const from = formatTime(openedAt);
    if (cutOffAt === null) return t("period.open", { from });
    const isSameDay = formatDay(openedAt, "date") === formatDay(cutOffAt, "date");
    const to = isSameDay ? formatTime(cutOffAt) : formatDayAndTime(cutOffAt);
    return t("period.ended", { from, to });
  };
}
