import type { RouteResponse, SessionSummary } from "@fournil/domain";

import type { ReportFormatters } from "../useReportFormatters";

export type Statement = RouteResponse<"getStatement">;

/** Says that the figures can still change, or null once every session is closed. */
export function describeUnclosedSessions(
  { t }: ReportFormatters,
  { sessions }: Statement,
): string | null {
  const count = sessions.filter(({ state }) => state !== "closed").length;
  return count > 0 ? t("statement.unclosed", { count }) : null;
}

export function formatSessionHours(
  { t, formatTime }: ReportFormatters,
  { openedAt, cutOffAt }: SessionSummary,
): string {
  const from = formatTime(openedAt);
  return cutOffAt ? `${from}–${formatTime(cutOffAt)}` : t("statement.since", { from });
}
