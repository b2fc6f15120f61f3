import { getTimeRange, type Section } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { mergeDayMovements, type ListedMovement } from "@/services/dayMovements";

import { useApiQuery } from "./useApiQuery";
import { useSectionTimeline } from "./useSectionTimeline";
import { useShop } from "./useShop";

export type { ListedMovement };

const NO_IDS: string[] = [];

interface DayMovements {
  /** While `query` has no data, only the movements since each section's last cut-off. */
  movements: ListedMovement[];
  query: UseQueryResult<unknown>;
}

/** The receipts and returns of `day` in both sections, with this device's pending ones. */
export function useDayMovements(day: string): DayMovements {
  const { timeZone } = useShop().settings;
  const query = useApiQuery("listMovements", { query: { day } });
  const bakery = useSectionTimeline("bakery");
  const pastry = useSectionTimeline("pastry");

  const movements = useMemo(() => {
    const deviceSections = [
      { serverLedger: bakery.query.data, timeline: bakery.timeline },
      { serverLedger: pastry.query.data, timeline: pastry.timeline },
    ].flatMap(({ serverLedger, timeline }) =>
      serverLedger && timeline ? { serverLedger, timeline } : [],
    );
    const range = getTimeRange(day, day, timeZone);
    return mergeDayMovements(query.data?.items ?? [], deviceSections, range);
  }, [
    bakery.query.data,
    bakery.timeline,
    day,
    pastry.query.data,
    pastry.timeline,
    query.data,
    timeZone,
  ]);

  return { movements, query };
}

/** Most often delivered first. Undefined while loading, and empty if the request failed. */
export function useUsualProductIds(section: Section): string[] | undefined {
  const { data, isError } = useApiQuery("listUsualProducts", { query: { section } });
  return data?.productIds ?? (isError ? NO_IDS : undefined);
}
