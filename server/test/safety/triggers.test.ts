import { expect } from "vitest";
import { closedSessionsTest as test, selectSessionId } from "../support/closed-sessions";

const RESTRICT_VIOLATION = { cause: { code: "23001" } };
const SESSION_CLOSED = { cause: { code: "FN001", message: "Session closed" } };

const APPEND_ONLY_TABLES = {
  accepted_writes: "content_hash",
  audit_entries: "action",
  corrections: "value",
  count_lines: "qty",
  counts: "kind",
  excuses: "amount",
  movement_batches: "occurred_at",
  movements: "qty",
  payments: "amount",
  price_changes: "new_price",
  result_changes: "cause",
  session_seals: "seal",
};
const UNDELETABLE_TABLES = [
  ...Object.keys(APPEND_ONLY_TABLES),
  "delivery_queries",
  "disputes",
  "handovers",
  "refused_entries",
  "session_lines",
  "session_sales",
  "session_totals",
  "sessions",
];

/** SQL that inserts a copy, with a new id, of one row of `table`. */
function buildRowCopy(table: string, condition = "true") {
  const copy = `json_populate_record(${table}, json_build_object('id', gen_random_uuid()))`;
  return `insert into ${table} select copy.* from ${table}, ${copy} as copy where ${condition} limit 1`;
}

function buildSessionInsert(ordinal: number, state: string) {
  return `insert into sessions (id, section, ordinal, seller_id, state, opened_at, cut_off_at)
    select gen_random_uuid(), section, ${ordinal}, seller_id, '${state}', closed_at, closed_at
    from sessions where ordinal = 3`;
}

test.for(UNDELETABLE_TABLES)("DELETE from %s is refused", async (table, { transaction }) => {
  await expect(transaction.execute(`delete from ${table}`)).rejects.toMatchObject(
    RESTRICT_VIOLATION,
  );
});

test.for(UNDELETABLE_TABLES)("TRUNCATE of %s is refused", async (table, { transaction }) => {
  await expect(transaction.execute(`truncate ${table} cascade`)).rejects.toMatchObject({
    cause: { message: `TRUNCATE is not allowed on table ${table}` },
  });
});

test.for(Object.entries(APPEND_ONLY_TABLES))(
  "UPDATE of %s is refused",
  async ([table, column], { transaction }) => {
    const update = `update ${table} set ${column} = ${column}`;
    await expect(transaction.execute(update)).rejects.toMatchObject(RESTRICT_VIOLATION);
  },
);

test.for([
  ["its state", "update sessions set state = 'validated'"],
  ["its totals", "update session_totals set shortfall = 0"],
  ["its sales", "update session_sales set sold_values = '{}'"],
  ["its lines", "update session_lines set lines = '[]'"],
  ["its handover", "update handovers set cancelled_at = now()"],
  ["its delivery query", "update delivery_queries set answer = 'declined'"],
])("a closed session refuses a change to %s", async ([, statement], { transaction }) => {
  await expect(transaction.execute(statement)).rejects.toMatchObject(SESSION_CLOSED);
});

test.for([
  ["count", buildRowCopy("counts")],
  [
    "count line",
    "insert into count_lines select counts.id, products.id, 1 from counts, products where name = 'Croissant'",
  ],
  ["payment", buildRowCopy("payments")],
  ["correction", buildRowCopy("corrections")],
  ["excuse", buildRowCopy("excuses")],
  ["result change", buildRowCopy("result_changes")],
  ["delivery query", buildRowCopy("delivery_queries")],
  ["return", buildRowCopy("movement_batches", "copy.type = 'return'")],
  ["assignment", buildRowCopy("movement_batches", "copy.type = 'assignment'")],
  [
    "receipt in the gap before it",
    buildRowCopy("movement_batches", "copy.type = 'receipt' and copy.net_qty = 7"),
  ],
  ["movement line", buildRowCopy("movements", "copy.qty = 5")],
])("a closed session refuses a new %s", async ([, statement], { transaction }) => {
  await expect(transaction.execute(statement)).rejects.toMatchObject(SESSION_CLOSED);
});

test("a record cannot be moved out of a closed session", async ({ transaction }) => {
  await transaction.execute(buildSessionInsert(4, "open"));

  const update = `update delivery_queries set session_id = ${selectSessionId(4)}`;
  await expect(transaction.execute(update)).rejects.toMatchObject(SESSION_CLOSED);
});

test("the cut-off of an ended session cannot move", async ({ transaction }) => {
  await transaction.execute(buildSessionInsert(4, "handed_over"));

  const update = "update sessions set cut_off_at = 'epoch' where ordinal = 4";
  await expect(transaction.execute(update)).rejects.toMatchObject(RESTRICT_VIOLATION);
});

test("a section cannot have two open sessions", async ({ transaction }) => {
  await transaction.execute(buildSessionInsert(4, "open"));

  await expect(transaction.execute(buildSessionInsert(5, "open"))).rejects.toMatchObject({
    cause: { constraint: "sessions_one_open_per_section" },
  });
});

test.for([
  ["count", "insert into count_lines select gen_random_uuid(), id, 1 from products limit 1"],
  [
    "batch",
    "insert into movements select gen_random_uuid(), gen_random_uuid(), 0, id, 1 from products limit 1",
  ],
  [
    "product",
    `with new_count as (
      insert into counts (id, created_by, created_at, occurred_at, session_id, kind)
      select id, seller_id, opened_at, opened_at, id, 'incoming' from sessions where ordinal = 4 returning id
    ) insert into count_lines select id, gen_random_uuid(), 1 from new_count`,
  ],
])("a line of an unknown %s is refused", async ([, statement], { transaction }) => {
  await transaction.execute(buildSessionInsert(4, "open"));

  await expect(transaction.execute(statement)).rejects.toMatchObject({ cause: { code: "23503" } });
});
