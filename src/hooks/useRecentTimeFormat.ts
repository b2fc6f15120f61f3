import { getShopTime } from "@fournil/domain";
import { useCallback } from "react";

import { useToday } from "./api/useServer";
import { useShop } from "./api/useShop";
import { useFormat } from "./useFormat";

/** Returns the function that formats a timestamp of today as "14:05", and any other with its day. */
export function useRecentTimeFormat(): (timestamp: string) => string {
  const { timeZone } = useShop().settings;
  const { formatDay } = useFormat();
  const today = useToday();

  return useCallback(
    (timestamp) => {
      const { day, time } = getShopTime(timestamp, timeZone);
      return day === today ? time : `${time}, ${formatDay(day)}`;
    },
    [formatDay, timeZone, today],
  );
}
