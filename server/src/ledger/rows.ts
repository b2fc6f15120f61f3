import { isDeepStrictEqual } from "node:util";
import {
  findSpan,
  getReferenceKey,
  listWarnings,
  sumBy,
  type LedgerChanges,
  type MovementBatch,
  type SessionSpan,
  type Timeline,
} from "@fournil/domain";
import { buildInsert, buildUpsert, type BulkWrite } from "../db/bulk-write";
import * as tables from "../db/schema";

type TotalsRow = typeof tables.sessionTotals.$inferSelect;
type SalesRow = typeof tables.sessionSales.$inferSelect;
type LinesRow = typeof tables.sessionLines.$inferSelect;

function createBatchRow({
  lines,
  ...batch
}: MovementBatch): typeof tables.movementBatches.$inferSelect {
  const totalQty = sumBy(lines, (line) => line.qty);
  return { ...batch, netQty: batch.isReversal ? -totalQty : totalQty };
}

export function buildRecordWrites(changes: LedgerChanges): BulkWrite[] {
  const { counts = [], movementBatches = [], payments = [] } = changes;
  const countRows = counts.map(({ lines: _lines, ...count }) => count);
  const countLineRows = counts.flatMap(({ id, lines }) =>
    lines.map(({ productId, qty }) => ({ countId: id, productId, qty })),
  );
  const movementRows = movementBatches.flatMap(({ id, lines }) =>
    lines.map((line, lineIndex) => ({ batchId: id, lineIndex, ...line })),
  );
  const paymentRows = payments.map((payment) => ({
    ...payment,
    referenceKey: getReferenceKey(payment),
  }));
  return [
    buildUpsert(tables.sessions, changes.sessions ?? []),
    buildInsert(tables.counts, countRows),
    buildInsert(tables.countLines, countLineRows),
    buildInsert(tables.movementBatches, movementBatches.map(createBatchRow)),
    buildInsert(tables.movements, movementRows),
    buildInsert(tables.payments, paymentRows),
    buildUpsert(tables.handovers, changes.handovers ?? []),
    buildUpsert(tables.disputes, changes.disputes ?? []),
    buildUpsert(tables.deliveryQueries, changes.deliveryQueries ?? []),
    buildInsert(tables.corrections, changes.corrections ?? []),
    buildInsert(tables.excuses, changes.excuses ?? []),
    buildInsert(tables.resultChanges, changes.resultChanges ?? []),
  ];
}

function createTotalsRow(timeline: Timeline, span: SessionSpan): TotalsRow {
  const { id, section, sellerId, openedAt, state } = span.session;
  const warningCodes = listWarnings(timeline.ledger, span).map((warning) => warning.code);
  return {
    sessionId: id,
    section,
    sellerId,
    openedAt,
    isOpen: state === "open",
    warningCodes,
    ...span.totals,
  };
}

function createSalesRow({ session, lines }: SessionSpan): SalesRow {
  const soldLines = lines.filter((line) => line.sold !== 0);
  return {
    sessionId: session.id,
    productIds: soldLines.map((line) => line.productId),
    soldQuantities: soldLines.map((line) => line.sold),
    soldValues: soldLines.map((line) => line.expected),
  };
}

/** Stores the derived figures of each session that differs between `before` and `after`. */
export function buildFigureWrites(before: Timeline, after: Timeline): BulkWrite[] {
  const totalsRows: TotalsRow[] = [];
  const salesRows: SalesRow[] = [];
  const linesRows: LinesRow[] = [];
  for (const span of after.spans) {
    const { id: sessionId, state } = span.session;
    const previous = findSpan(before, sessionId);
    if (state === "validated" && previous?.session.state !== state) {
      linesRows.push({ sessionId, lines: span.lines });
    }
    if (state === "validated" || state === "closed") continue;

    const totalsRow = createTotalsRow(after, span);
    const salesRow = createSalesRow(span);
    if (!isDeepStrictEqual(previous && createTotalsRow(before, previous), totalsRow)) {
      totalsRows.push(totalsRow);
    }
    if (!isDeepStrictEqual(previous && createSalesRow(previous), salesRow)) {
      salesRows.push(salesRow);
    }
  }
  return [
    buildUpsert(tables.sessionSales, salesRows),
    buildUpsert(tables.sessionTotals, totalsRows),
    buildUpsert(tables.sessionLines, linesRows),
  ];
}
