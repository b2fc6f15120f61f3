import type { Section } from "@fournil/domain";
import { useMemo } from "react";

import {
  removeServiceChange,
  type DraftQuery,
  type ServiceChange,
} from "@/stores/serviceChangeStore";

import { useOutboxActions, useQueueWrite } from "../api";

interface DraftQueuing {
  /** Queues every query that is still possible, then rejects with the first refusal, if any. */
  queueQueries: (queries: DraftQuery[], section: Section) => Promise<void>;
  /** Moves the drafts of `change` to the outbox for `sessionId`, and removes it. Safe to repeat. */
  queueChangeDrafts: (change: ServiceChange, sessionId: string) => Promise<void>;
}

/** Sends what a seller entered before their session existed, once they are signed in and it does. */
export function useQueueDrafts(): DraftQueuing {
  const queueWrite = useQueueWrite();
  const { replaceOpening } = useOutboxActions();

  return useMemo(() => {
    async function queueQueries(queries: DraftQuery[], section: Section): Promise<void> {
      await Promise.all(
        queries.map(({ movementId, content }) =>
          queueWrite({
            section,
            write: { route: "queryDelivery", params: { id: movementId }, body: content },
          }),
        ),
      );
    }

    async function queueChangeDrafts(change: ServiceChange, sessionId: string): Promise<void> {
      const { section } = change;
      if (change.replacedOpeningId) await replaceOpening(change.replacedOpeningId, sessionId);
      for (const { content, recordedAt } of change.payments) {
        await queueWrite({
          section,
          recordedAt,
          write: { route: "recordPayment", params: { id: sessionId }, body: content },
        });
      }
      await queueQueries(change.queries, section).finally(() => removeServiceChange(change));
    }

    return { queueQueries, queueChangeDrafts };
  }, [queueWrite, replaceOpening]);
}
