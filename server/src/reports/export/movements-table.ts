import { groupBy, type MovementBatch, type QuantityLine } from "@fournil/domain";
import { inArray, sql } from "drizzle-orm";
import { movementBatches, movements } from "../../db/schema";
import { isMovementInScope, type ReportScope } from "../scope";
import type { Table } from "../xlsx/workbook-writer";
import {
  createExportTable,
  createProductColumns,
  getShopSerialDate,
  NAME_COLUMN_WIDTH,
  type ExportColumn,
  type ExportContext,
} from "./export-table";

type Batch = { sellerId: string | null; serialDate: number } & Pick<
  MovementBatch,
  "id" | "type" | "section" | "reason" | "note" | "isReversal" | "createdBy"
>;
type Line = QuantityLine & { batch: Batch; reversal: Batch | undefined };

/** The seller on duty. In a gap, a receipt goes to the next seller and a return to nobody. */
const sellerId = sql<string | null>`coalesce(
  (select case when cut_off_at is null or cut_off_at >= movement_batches.occurred_at then seller_id end
    from sessions
    where sessions.section = movement_batches.section and opened_at <= movement_batches.occurred_at
    order by opened_at desc limit 1),
  (select seller_id
    from sessions
    where sessions.section = movement_batches.section and opened_at > movement_batches.occurred_at
      and movement_batches.type = 'receipt'
    order by opened_at limit 1))`;

async function listLines(context: ExportContext, scope: ReportScope): Promise<Line[]> {
  const { id, type, section, reason, note, isReversal, occurredAt, createdBy } = movementBatches;
  const batchRows = await context.snapshot
    .select({ id, type, section, reason, note, isReversal, occurredAt, createdBy, sellerId })
    .from(movementBatches)
    .where(isMovementInScope(scope))
    .orderBy(occurredAt, movementBatches.createdAt);
  const batches = batchRows.map((row) => ({
    ...row,
    serialDate: getShopSerialDate(context, row.occurredAt),
  }));
  const batchIds = batches.map((batch) => batch.id);
  const { batchId, productId, qty, reversesId } = movements;
  const lines = await context.snapshot
    .select({ id: movements.id, batchId, productId, qty, reversesId })
    .from(movements)
    .where(inArray(batchId, batchIds))
    .orderBy(movements.lineIndex);
  const linesByBatch = groupBy(lines, (line) => line.batchId);
  const rows = batches.flatMap((batch) =>
    (linesByBatch.get(batch.id) ?? []).map((line) => ({ line, batch })),
  );

  // A reversal has the time of the line that it reverses, so both are always in the same scope.
  const reversalsByLine = new Map(rows.map(({ line, batch }) => [line.reversesId, batch]));
  return rows
    .filter(({ batch }) => !batch.isReversal)
    .map(({ line, batch }) => ({
      productId: line.productId,
      qty: line.qty,
      batch,
      reversal: reversalsByLine.get(line.id),
    }));
}

/** A line's quantity is in exactly one of three columns, so that each column can be summed. */
function getQuantityLabel({ batch, reversal }: Line): "received" | "returned" | "reversedQty" {
  if (reversal) return "reversedQty";
  return batch.type === "receipt" ? "received" : "returned";
}

function createQuantityColumn(label: ReturnType<typeof getQuantityLabel>): ExportColumn<Line> {
  return {
    label,
    format: "integer",
    getValue: (line) => (getQuantityLabel(line) === label ? line.qty : null),
  };
}

export function createMovementsTable(context: ExportContext): Table {
  const { sections, movementTypes, reasons } = context.labels;

  function createStaffColumn(
    label: ExportColumn<Line>["label"],
    getUserId: (line: Line) => string | null,
  ): ExportColumn<Line> {
    return {
      label,
      format: "text",
      width: NAME_COLUMN_WIDTH,
      getValue: (line) => context.getStaffName(getUserId(line)),
    };
  }

  return createExportTable<Line>(context, {
    sheet: "movements",
    listItems: (scope) => listLines(context, scope),
    columns: [
      { label: "time", format: "time", width: 8, getValue: ({ batch }) => batch.serialDate },
      { label: "section", format: "text", getValue: ({ batch }) => sections[batch.section] },
      { label: "type", format: "text", getValue: ({ batch }) => movementTypes[batch.type] },
      ...createProductColumns(context),
      createQuantityColumn("received"),
      createQuantityColumn("returned"),
      createQuantityColumn("reversedQty"),
      {
        label: "reason",
        format: "text",
        getValue: ({ batch }) => batch.reason && reasons[batch.reason],
      },
      createStaffColumn("seller", ({ batch }) => batch.sellerId),
      createStaffColumn("createdBy", ({ batch }) => batch.createdBy),
      createStaffColumn("reversedBy", ({ reversal }) => reversal?.createdBy ?? null),
      {
        label: "note",
        format: "text",
        width: 40,
        getValue: ({ batch, reversal }) => (reversal ?? batch).note,
      },
    ],
  });
}
