import { expect } from "vitest";
import type { Transaction } from "../../src/db/connection";
import { sealSession } from "../../src/seals/seal";
import { verifySealPage } from "../../src/seals/verification";
import { closedSessionsTest as test, selectSessionId } from "../support/closed-sessions";

const SECOND_ID = selectSessionId(2);

async function executeWithoutTriggers(transaction: Transaction, statements: string) {
  await transaction.execute(`set local session_replication_role = replica; ${statements}`);
}

async function findMismatch(transaction: Transaction, cursor = 0) {
  const { mismatch, nextCursor } = await verifySealPage(transaction, { cursor, limit: 2 });
  return nextCursor === null ? mismatch : findMismatch(transaction, nextCursor);
}

test.for([
  ["the frozen totals", `update session_totals set shortfall = 0 where session_id = ${SECOND_ID}`],
  [
    "the frozen sales",
    `update session_sales set sold_values = '{1}' where session_id = ${SECOND_ID}`,
  ],
  ["the frozen lines", `update session_lines set lines = '[]' where session_id = ${SECOND_ID}`],
  ["who closed it", "update sessions set closed_by = seller_id where ordinal = 2"],
  ["the state", "update sessions set state = 'validated' where ordinal = 2"],
  [
    "a count line",
    `update count_lines set qty = 9 from counts where id = count_id and session_id = ${SECOND_ID}`,
  ],
  ["a return line", "update movements set qty = 6 where qty = 5"],
  [
    "a receipt of the gap before it",
    "delete from movement_batches where type = 'receipt' and net_qty = 7",
  ],
  ["an assignment", "delete from movement_batches where type = 'assignment'"],
  ["a payment", "update payments set amount = amount + 1"],
  ["a correction", "update corrections set value = 150"],
  ["an excuse", "delete from excuses"],
  ["a delivery query", "update delivery_queries set answer = 'declined'"],
  ["a result change", "delete from result_changes"],
  [
    "the handover",
    `update handovers set cancelled_at = now() where from_session_id = ${SECOND_ID}`,
  ],
  ["the seal itself", "update session_seals set seal = reverse(seal) where chain_index = 2"],
])("a change to %s names the session", async ([, statement], { history, transaction }) => {
  await executeWithoutTriggers(transaction, statement);

  expect(await findMismatch(transaction)).toMatchObject({
    reason: "altered",
    session: { id: history.second.id, sellerId: history.second.seller.id },
  });
});

test("of several altered sessions, the first closed is named", async ({ history, transaction }) => {
  await executeWithoutTriggers(transaction, "update session_totals set collected = 1");

  expect(await findMismatch(transaction)).toMatchObject({ session: { id: history.first.id } });
});

test("resealing an altered session breaks the next seal", async ({ history, transaction }) => {
  await executeWithoutTriggers(
    transaction,
    `update payments set amount = 1;
     create temporary table saved_seal as select * from session_seals where chain_index = 3;
     delete from session_seals where chain_index >= 2`,
  );
  await sealSession(transaction, history.second.id);
  await transaction.execute("insert into session_seals select * from saved_seal");

  expect(await findMismatch(transaction)).toMatchObject({ session: { id: history.third.id } });
});

test.for(["first", "second", "third"] as const)(
  "the %s session is named when its seal is deleted",
  async (position, { history, transaction }) => {
    const { id } = history[position];
    await executeWithoutTriggers(
      transaction,
      `delete from session_seals where session_id = '${id}'`,
    );

    expect(await findMismatch(transaction)).toMatchObject({
      reason: "seal_missing",
      session: { id },
    });
  },
);

test("a deleted session is described from the audit log", async ({ history, transaction }) => {
  await executeWithoutTriggers(transaction, "delete from sessions where ordinal = 2");

  expect(await findMismatch(transaction)).toMatchObject({
    reason: "deleted",
    session: {
      sellerId: history.second.seller.id,
      section: "bakery",
      closedAt: expect.any(String),
    },
  });
});

test("the newest session is named when it is deleted with its seal", async ({
  history,
  transaction,
}) => {
  await executeWithoutTriggers(
    transaction,
    "delete from session_seals where chain_index = 3; delete from sessions where ordinal = 3",
  );

  expect(await findMismatch(transaction)).toMatchObject({
    reason: "deleted",
    session: { id: history.third.id },
  });
});

test("a session deleted with its seal and audit entries leaves a gap in the chain", async ({
  history,
  transaction,
}) => {
  await executeWithoutTriggers(
    transaction,
    `delete from audit_entries where session_id = ${SECOND_ID};
     delete from session_seals where chain_index = 2;
     delete from sessions where ordinal = 2`,
  );

  expect(await findMismatch(transaction)).toMatchObject({
    reason: "previous_deleted",
    session: { id: history.third.id },
  });
});

test.for([
  ["another time zone", "set local timezone = 'Asia/Kathmandu'"],
  ["another float precision", "set local extra_float_digits = -10"],
  ["a column added by a migration", "alter table payments add column till text default 'main'"],
  ["another physical row order", "cluster movements using movements_pkey"],
  ["a renamed product", "update products set name = 'Renamed'"],
])("the seals still match with %s", async ([, statement], { transaction }) => {
  await transaction.execute(statement);

  expect(await findMismatch(transaction)).toBeNull();
});
