import dayjs from "dayjs";

import type { SheetDraft } from "@/services/count/sheetDraft";

import { convertToServerTime, useServerNow } from "../api";
import { useFormat } from "../useFormat";
import { useDraftValue } from "./useDraftValue";

/** The age of a timestamp of `draft`, such as "5 min ago", or null while it is below `minMinutes`. */
export function useDraftAge(
  draft: SheetDraft,
  field: "startedAt" | "updatedAt",
  minMinutes: number,
): string | null {
  const { formatAge } = useFormat();
  const now = useServerNow();
  return useDraftValue(draft, () => {
    const deviceTime = draft.state[field];
    if (!deviceTime) return null;
    const timestamp = convertToServerTime(deviceTime);
    const minutes = Math.max(0, dayjs(now).diff(timestamp, "minute"));
    return minutes >= minMinutes ? formatAge(timestamp, now) : null;
  });
}
