import { and, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/connection";
import { sessions } from "../db/schema";

// Every stored seal depends on the exact values and order that this file selects. Columns are
// listed by name, so that one added by a migration changes no seal.

const previousSessions = alias(sessions, "previous_sessions");

type SealScope = {
  id: string;
  section: string;
  cutOffAt: string | null;
  previousId: string | null;
  previousCutOffAt: string | null;
};

/** Milliseconds since the epoch, which do not depend on the TimeZone or DateStyle settings. */
function encodeTime(column: string): SQL {
  return sql`(extract(epoch from ${sql.identifier(column)}) * 1000)::bigint`;
}

/** A JSON array with one array of `values` for each row of `source`, or null with no rows. */
function selectRows(values: SQL, source: SQL, sortKey: SQL = sql`id`): SQL {
  return sql`(select json_agg(json_build_array(${values}) order by ${sortKey}) from ${source})`;
}

const AUTHORSHIP = sql`id, created_by, ${encodeTime("created_at")}`;
const DEVICE_WRITE = sql`${AUTHORSHIP}, ${encodeTime("occurred_at")}, device_id, seq`;

function listFigureQueries({ id }: SealScope): SQL[] {
  return [
    selectRows(
      sql`id, section, ordinal, seller_id, state, ${encodeTime("opened_at")},
        ${encodeTime("cut_off_at")}, ${encodeTime("ended_at")}, ${encodeTime("validated_at")},
        validated_by, ${encodeTime("closed_at")}, closed_by`,
      sql`sessions where id = ${id}`,
    ),
    // The rate is read as its bytes, because its text depends on the extra_float_digits setting.
    selectRows(
      sql`section, seller_id, ${encodeTime("opened_at")}, is_open, sold_qty, expected, collected,
        shortfall, surplus, excused, remaining_shortfall, encode(float8send(shortfall_rate), 'hex'),
        collected_by_method, warning_codes`,
      sql`session_totals where session_id = ${id}`,
      sql`session_id`,
    ),
    sql`(select lines from session_lines where session_id = ${id})`,
  ];
}

function listStockQueries({ id, section, cutOffAt, previousCutOffAt }: SealScope): SQL[] {
  const countLines = selectRows(
    sql`product_id, qty`,
    sql`count_lines where count_id = counts.id`,
    sql`product_id`,
  );
  const movementLines = selectRows(
    sql`id, line_index, product_id, qty, reverses_id, source_id`,
    sql`movements where batch_id = movement_batches.id`,
  );
  const batchValues = sql`${DEVICE_WRITE}, type, section, is_reversal, reason, note, net_qty,
    ${movementLines}`;
  return [
    selectRows(
      sql`${DEVICE_WRITE}, kind, witness_id, ${countLines}`,
      sql`counts where session_id = ${id}`,
    ),
    selectRows(batchValues, sql`movement_batches where session_id = ${id}`),
    // The receipts and returns of the session, and of the gap before it.
    selectRows(
      batchValues,
      sql`movement_batches where session_id is null and section = ${section}
        and occurred_at > ${previousCutOffAt ?? "-infinity"} and occurred_at <= ${cutOffAt}`,
    ),
  ];
}

function listReviewQueries({ id, previousId }: SealScope): SQL[] {
  return [
    selectRows(
      sql`${DEVICE_WRITE}, method, amount, reference, is_repeated_reference, replaces_id`,
      sql`payments where session_id = ${id}`,
    ),
    selectRows(
      sql`id, from_session_id, to_session_id, signed_by, ${encodeTime("outgoing_confirmed_at")},
        ${encodeTime("incoming_confirmed_at")}, ${encodeTime("cancelled_at")}, cancelled_by,
        moved_product_ids`,
      sql`handovers where from_session_id = ${id}
        or (from_session_id = ${previousId} and to_session_id = ${id})`,
    ),
    selectRows(
      sql`${AUTHORSHIP}, movement_id, product_id, booked_qty, claimed_qty, note, answer,
        answer_note, answered_by, ${encodeTime("answered_at")}`,
      sql`delivery_queries where session_id = ${id}`,
    ),
    selectRows(
      sql`${AUTHORSHIP}, product_id, field, previous_value, value, note`,
      sql`corrections where session_id = ${id}`,
    ),
    selectRows(
      sql`${AUTHORSHIP}, amount, reason, note, replaces_id`,
      sql`excuses where session_id = ${id}`,
    ),
    selectRows(
      sql`${AUTHORSHIP}, cause, note, product_ids, expected_delta, collected_delta, excused_delta`,
      sql`result_changes where session_id = ${id}`,
    ),
  ];
}

/** The canonical JSON of all that a session's seal covers, or null when no session has the id. */
export async function readSealedContent(
  database: Queryable,
  sessionId: string,
): Promise<string | null> {
  const [scope] = await database
    .select({
      id: sessions.id,
      section: sessions.section,
      cutOffAt: sessions.cutOffAt,
      previousId: previousSessions.id,
      previousCutOffAt: previousSessions.cutOffAt,
    })
    .from(sessions)
    .leftJoin(
      previousSessions,
      and(
        eq(previousSessions.section, sessions.section),
        eq(previousSessions.ordinal, sql`${sessions.ordinal} - 1`),
      ),
    )
    .where(eq(sessions.id, sessionId));
  if (!scope) return null;

  const queries = [
    ...listFigureQueries(scope),
    ...listStockQueries(scope),
    ...listReviewQueries(scope),
  ];
  const { rows } = await database.execute(
    sql`select json_build_array(${sql.join(queries, sql`, `)}) as content`,
  );
  // Serializing again removes PostgreSQL's own whitespace, which may differ between its versions.
  return JSON.stringify(rows[0]?.content);
}
