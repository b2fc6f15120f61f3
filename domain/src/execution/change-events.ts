import type { ChangeEvent } from "../api/live";
import { listUnique } from "../collections";
import { affectsStock } from "../ledger/timeline";
import type { CommandResult } from "./execute";

/** What a command's result makes stale. Money and queries concern only the session's own seller. */
export function listChangeEvents({ timeline, changes }: CommandResult): ChangeEvent[] {
  const { section, sessions } = timeline.ledger;
  const { payments = [], excuses = [], deliveryQueries = [] } = changes;
  const changedIds = [...payments, ...excuses, ...deliveryQueries].map(
    ({ sessionId }) => sessionId,
  );
  const isStockChange = affectsStock(changes);
  const sellerIds = sessions
    .filter(({ id }) => isStockChange || changedIds.includes(id))
    .map(({ sellerId }) => sellerId);
  const events = listUnique(sellerIds).map((sellerId): ChangeEvent => ({
    topic: "session",
    section,
    sellerId,
  }));
  return isStockChange ? [{ topic: "stock", section }, ...events] : events;
}
