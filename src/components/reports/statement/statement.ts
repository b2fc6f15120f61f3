import type { RouteResponse, SessionSummary } from "@fournil/domain";

import type { ReportWording } from "../useReportWording";

export type Statement = RouteResponse<"getStatement">;

/** Says that the figures can still change, or null once every session is closed. */
export function describeUnclosedSessions(
  { t }: ReportWording,
  { sessions }: Statement,
): string | null {
  const count = sessions.filter(({ state }) => state !== "closed").length;
  return count > 0 ? t("statement.unclosed", { count }) : null;
}

export function formatSessionHours(
  { t, formatTime }: ReportWording,
  { openedAt, cutOffAt }: SessionSummary,
): string {
  const from = formatTime(openedAt);
  return cutOffAt ? `${from}–${formatTime(cutOffAt)}` : t("statement.since", { from });
}
