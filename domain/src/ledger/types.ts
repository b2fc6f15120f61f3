import type { CountKind } from "../constants";
import type {
  Count,
  Dispute,
  Ledger,
  MovementBatch,
  Product,
  SessionLine,
  SessionRecord,
  SessionTotals,
} from "../schemas";

/** A movement line that no counter-movement has undone. */
export type Movement = {
  id: string;
  productId: string;
  qty: number;
  sourceId: string | null;
  batch: MovementBatch;
};

/** One event of a product in a session, with the running figures after it. */
export type StockStep = {
  kind: CountKind | "receipt" | "return";
  /** The id of the count, or of the movement line. */
  recordId: string;
  /** The id of the count, or of the movement's batch: the id that its device sent. */
  writeId: string;
  qty: number;
  occurredAt: string;
  createdAt: string;
  createdBy: string;
  balance: number;
  soldSoFar: number;
};

/** One product across a gap. */
export type GapLine = {
  productId: string;
  /** The previous session's outgoing count, after corrections and before any ruling. */
  outgoingQty: number;
  /** The part of the gap's returns that was taken from `outgoingQty`. */
  gapReturnedQty: number;
  /** The gap's receipts, less the returns that were taken from them. */
  waitingDeliveries: Movement[];
  /** The next session's incoming count, after corrections and before any ruling. */
  incomingQty: number;
  isDisputed: boolean;
  ruledOutgoingQty: number;
  ruledIncomingQty: number;
  /** The lowest total of shelf and waiting stock; negative when returns exceed both. */
  lowestBalance: number;
};

/** The time between one session's cut-off and the next one's start. */
export type Gap = {
  kind: "gap";
  previous: SessionRecord | null;
  next: SessionRecord | null;
  movements: Movement[];
  lines: Map<string, GapLine>;
  disputes: Dispute[];
};

/** A session, from its start to its cut-off, with everything derived from its records. */
export type SessionSpan = {
  kind: "session";
  session: SessionRecord;
  gapBefore: Gap;
  gapAfter: Gap | null;
  incomingCount: Count;
  outgoingCount: Count | null;
  movements: Movement[];
  stepsByProduct: Map<string, StockStep[]>;
  lines: SessionLine[];
  totals: SessionTotals;
};

export type Period = Gap | SessionSpan;

/**
 * A ledger read as gap, session, gap, session. A session at a cut edge of the ledger has no span:
 * it only supplies the count on its side of the adjoining gap.
 */
export type Timeline = {
  ledger: Ledger;
  productsById: Map<string, Product>;
  gaps: Gap[];
  spans: SessionSpan[];
};
