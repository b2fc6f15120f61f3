import type { MovementBatch, MovementLine, QuantityLine } from "@fournil/domain";
import { sql } from "drizzle-orm";
import { movementBatches } from "../../db/schema";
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

type StoredLine = Omit<MovementLine, "sourceId">;
type Batch = { sellerId: string | null; serialDate: number; lines: StoredLine[] } & Pick<
  MovementBatch,
  "type" | "section" | "reason" | "note" | "isReversal" | "createdBy"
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

const lines = sql<StoredLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select id, product_id as "productId", qty, reverses_id as "reversesId"
    from movements where batch_id = movement_batches.id order by line_index
  ) line)`;

/** A reversal has the time of the line that it reverses, so a day's `batches` hold both. */
function* generateLines(batches: Batch[]): Generator<Line> {
  const reversalsByLine = new Map(
    batches
      .filter((batch) => batch.isReversal)
      .flatMap((batch) => batch.lines.map((line) => [line.reversesId, batch])),
  );
  for (const batch of batches) {
    if (batch.isReversal) continue;
    for (const { id, productId, qty } of batch.lines) {
      yield { productId, qty, batch, reversal: reversalsByLine.get(id) };
    }
  }
}

async function listLines(context: ExportContext, scope: ReportScope): Promise<Iterable<Line>> {
  const { type, section, reason, note, isReversal, occurredAt, createdBy } = movementBatches;
  const rows = await context.snapshot
    .select({ type, section, reason, note, isReversal, occurredAt, createdBy, sellerId, lines })
    .from(movementBatches)
    .where(isMovementInScope(scope))
    .orderBy(occurredAt, movementBatches.createdAt);
  return generateLines(
    rows.map((row) => ({ ...row, serialDate: getShopSerialDate(context, row.occurredAt) })),
  );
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
