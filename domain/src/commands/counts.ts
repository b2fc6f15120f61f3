import { addMilliseconds, getLaterTimestamp } from "../calendar";
import { DomainError } from "../errors";
import { getSpan } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import type { Count, QuantityLine, SessionRecord } from "../schemas";
import { computeStock } from "../views/stock";
import { assertState, getDeviceStamp, type Command, type CommandContext } from "./context";
import { assertProductsOnSale, isProductOnSale, rejectProducts } from "./products";

export type CountInput = { id: string; counts: QuantityLine[]; witnessId?: string | null };

type CountTarget = Pick<Count, "sessionId" | "kind" | "occurredAt">;

/** Builds a count, checked against the stock at `target.occurredAt`. Blank is not zero. */
export function createCount(
  timeline: Timeline,
  input: CountInput,
  target: CountTarget,
  context: CommandContext,
): Count {
  const stockLines = computeStock(timeline, target.occurredAt).lines;
  const stockedIds = new Set(stockLines.filter(({ qty }) => qty > 0).map((line) => line.productId));

  // A phone that was offline can still list a product that has since been withdrawn.
  const lines = input.counts.filter(
    ({ productId, qty }) =>
      isProductOnSale(timeline, productId) || qty > 0 || stockedIds.has(productId),
  );
  const countedIds = new Set(lines.map((line) => line.productId));
  assertProductsOnSale(
    timeline,
    [...countedIds].filter((id) => !stockedIds.has(id)),
  );
  if (target.kind !== "interim") {
    const missingIds = [...stockedIds].filter((id) => !countedIds.has(id));
    rejectProducts(timeline, missingIds, "count_incomplete", "counts omits products in stock");
  }
  const witnessId = input.witnessId ?? null;
  return { ...getDeviceStamp(context), ...target, id: input.id, witnessId, lines };
}

/** Builds a quick or outgoing count of a session whose outgoing count is not signed yet. */
export function createSessionCount(
  timeline: Timeline,
  session: SessionRecord,
  input: CountInput & { kind: "interim" | "outgoing" },
  context: CommandContext,
): Count {
  assertState(session, "open");
  if (session.cutOffAt !== null) {
    throw new DomainError("wrong_state", "The session's outgoing count is already signed");
  }
  // Network latency can date a write slightly before the opening that preceded it.
  const occurredAt = getLaterTimestamp(context.occurredAt, addMilliseconds(session.openedAt, 1));
  return createCount(
    timeline,
    input,
    { sessionId: session.id, kind: input.kind, occurredAt },
    context,
  );
}

export function recordQuickCount(sessionId: string, input: CountInput): Command {
  return (timeline, context) => {
    const { session } = getSpan(timeline, sessionId);
    const count = createSessionCount(timeline, session, { ...input, kind: "interim" }, context);
    return { changes: { counts: [count] } };
  };
}
