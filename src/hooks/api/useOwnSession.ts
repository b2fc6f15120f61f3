import {
  buildSessionView,
  findOpenSpan,
  type Section,
  type SessionDetail,
  type SessionSpan,
  type SessionSummary,
  type SessionView,
} from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "./useAccount";
import { useSectionTimeline, type SectionTimeline } from "./useSectionTimeline";
import { useSession, useSessionList } from "./useSessions";

const RECENT_SESSION_COUNT = 5;

interface OwnTimeline extends SectionTimeline {
  section: Section;
  /** The signed-in seller's open session, also while its signed handover waits. */
  ownSpan: SessionSpan | undefined;
}

interface OwnSession {
  session: SessionView | SessionDetail | undefined;
  pendingIds: ReadonlySet<string>;
  query: UseQueryResult<unknown>;
}

/** The timeline of the signed-in seller's section. Only for the seller's screens. */
export function useOwnTimeline(): OwnTimeline {
  const { id, section } = useAccount();
  if (!section) throw new Error("useOwnTimeline requires an account with a section");
  const sectionTimeline = useSectionTimeline(section);
  const openSpan = sectionTimeline.timeline && findOpenSpan(sectionTimeline.timeline);
  const ownSpan = openSpan?.session.sellerId === id ? openSpan : undefined;
  return { ...sectionTimeline, section, ownSpan };
}

/**
 * A session of the signed-in seller. The open one is derived on the device, so it includes pending
 * writes and is available offline. Any other is read from the server.
 */
export function useOwnSession(sessionId: string): OwnSession {
  const { timeline, ownSpan, pendingIds, query: ledgerQuery } = useOwnTimeline();
  const span = ownSpan?.session.id === sessionId ? ownSpan : undefined;
  const openSession = useMemo(
    () => timeline && span && buildSessionView(timeline, span),
    [timeline, span],
  );
  const sessionQuery = useSession(sessionId, { enabled: timeline !== undefined && !span });
  return {
    session: openSession ?? sessionQuery.data,
    pendingIds,
    query: timeline ? sessionQuery : ledgerQuery,
  };
}

/** The signed-in seller's latest sessions, newest first. Empty until they have loaded. */
export function useRecentSessions(): SessionSummary[] {
  return useSessionList({ limit: RECENT_SESSION_COUNT }).data ?? [];
}
