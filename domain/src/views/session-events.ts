import type { SessionView } from "../schemas";
import { getDisputeSide } from "./explanation";

/** Something that another user decided about a seller's session. */
export type SessionEvent = {
  /** A dispute's event has a new id after each ruling. */
  id: string;
  kind: "correction" | "ruling" | "answer" | "result_change";
};

export function listSessionEvents(session: SessionView): SessionEvent[] {
  const events: SessionEvent[] = [];
  for (const dispute of session.disputes) {
    const { id, ruling } = dispute;
    if (ruling) events.push({ id: `${id}:${ruling}`, kind: "ruling" });
    // A dispute on the incoming count is the seller's own correction.
    else if (getDisputeSide(dispute, session.id) === "outgoing") {
      events.push({ id, kind: "correction" });
    }
  }
  // While the session is open, an answer is a stock event with the same id.
  if (session.state !== "open") {
    for (const { id, answer } of session.deliveryQueries) {
      if (answer) events.push({ id, kind: "answer" });
    }
  }
  for (const { id, cause, createdBy } of session.resultChanges) {
    if (cause !== "ruling" && createdBy !== session.sellerId) {
      events.push({ id, kind: "result_change" });
    }
  }
  return events;
}
