import {
  findOpenSpan,
  type Account,
  type Section,
  type SessionSpan,
  type Timeline,
} from "@fournil/domain";
import { useMemo } from "react";

import { getCurrentChange, getPeriodKey } from "@/services/count/serviceChange";
import { useServiceChangeStore, type ServiceChange } from "@/stores/serviceChangeStore";

import { useAccount, useSectionTimeline, useServerId, type SectionTimeline } from "../api";

/** What every count of a section starts from. */
export interface CountContext {
  account: Account;
  timeline: Timeline;
  periodKey: string;
  /** The open session. It and `change` are null while nobody is on duty. */
  span: SessionSpan | null;
  change: ServiceChange | null;
}

export type OpenSessionContext = CountContext & { span: SessionSpan; change: ServiceChange };

/** `section` defaults to the signed-in seller's. `context` is null until its data has loaded. */
export function useCountContext(section?: Section): {
  context: CountContext | null;
  query: SectionTimeline["query"];
} {
  const account = useAccount();
  const serverId = useServerId();
  const countedSection = section ?? account.section;
  if (!countedSection) throw new Error("useCountContext requires a section for a non-seller");
  const { timeline, query } = useSectionTimeline(countedSection);
  const { changes, isHydrated } = useServiceChangeStore();

  const context = useMemo(() => {
    if (!timeline || !isHydrated) return null;
    const span = findOpenSpan(timeline) ?? null;
    const change = getCurrentChange(timeline, changes, serverId);
    return { account, timeline, periodKey: getPeriodKey(timeline), span, change };
  }, [account, changes, isHydrated, serverId, timeline]);
  return { context, query };
}

export function hasOpenSession(context: CountContext): context is OpenSessionContext {
  return context.span !== null && context.change !== null;
}

/** True when the signed-in user holds the open session and has not signed its outgoing count. */
export function isSelling({ account, span }: CountContext): boolean {
  return span?.session.sellerId === account.id && span.session.cutOffAt === null;
}

/** The route on which the signed-in seller ends the open session. */
export function getOutgoingPath(context: CountContext): "/seller/handover" | "/seller/take-over" {
  return isSelling(context) ? "/seller/handover" : "/seller/take-over";
}
