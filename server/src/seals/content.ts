import type { Queryable } from "../db/connection";
import { executePrepared } from "../db/prepared";

// Every stored seal depends on the exact values and order that this file selects. Columns are
// listed by name, so that one added by a migration changes no seal.

/** Milliseconds since the epoch, which do not depend on the TimeZone or DateStyle settings. */
function encodeTime(column: string): string {
  return `(extract(epoch from ${column}) * 1000)::bigint`;
}

/** A JSON array with one array of `values` for each row of "source", or null with no rows. */
function selectRows(values: string, source: string, sortKey: string = "id"): string {
  return `(select json_agg(json_build_array(${values}) order by ${sortKey}) from ${source})`;
}

/** One text for all the rows of `source`, which is much cheaper than JSON for hundreds of them. */
function selectLines(columns: string[], source: string, sortKey: string): string {
  return `(select string_agg(concat(${columns.join(", ' ', ")}), ',' order by ${sortKey}) from ${source})`;
}

const AUTHORSHIP = `id, created_by, ${encodeTime("created_at")}`;
const DEVICE_WRITE = `${AUTHORSHIP}, ${encodeTime("occurred_at")}, device_id, seq`;

function listFigureQueries(): string[] {
  return [
    selectRows(
      `id, section, ordinal, seller_id, state, ${encodeTime("opened_at")},
        ${encodeTime("cut_off_at")}, ${encodeTime("ended_at")}, ${encodeTime("validated_at")},
        validated_by, ${encodeTime("closed_at")}, closed_by`,
      `sessions where id = $1`,
    ),
    // The rate is read as its bytes, because its text depends on the extra_float_digits setting.
    selectRows(
      `section, seller_id, ${encodeTime("opened_at")}, is_open, sold_qty, expected, collected,
        shortfall, surplus, excused, remaining_shortfall, encode(float8send(shortfall_rate), 'hex'),
        collected_by_method, warning_codes`,
      `session_totals where session_id = $1`,
      "session_id",
    ),
    `(select concat(product_ids, sold_quantities, sold_values) from session_sales where session_id = $1)`,
    // The json type keeps its text exactly as it was written.
    `(select encode(sha256(convert_to(lines::text, 'UTF8')), 'hex') from session_lines where session_id = $1)`,
  ];
}

function listStockQueries(): string[] {
  const countLines = selectLines(
    ["product_id", "qty"],
    `count_lines where count_id = counts.id`,
    "product_id",
  );
  const movementLines = selectLines(
    ["id", "line_index", "product_id", "qty", "reverses_id", "source_id"],
    `movements where batch_id = movement_batches.id`,
    "id",
  );
  const batchValues = `${DEVICE_WRITE}, type, section, is_reversal, reason, note, net_qty,
    ${movementLines}`;
  return [
    selectRows(`${DEVICE_WRITE}, kind, witness_id, ${countLines}`, `counts where session_id = $1`),
    selectRows(batchValues, `movement_batches where session_id = $1`),
    // The receipts and returns of the session, and of the gap before it.
    selectRows(
      batchValues,
      `movement_batches where session_id is null and section = sealed.section
        and occurred_at > coalesce(previous.cut_off_at, '-infinity') and occurred_at <= sealed.cut_off_at`,
    ),
  ];
}

function listReviewQueries(): string[] {
  return [
    selectRows(
      `${DEVICE_WRITE}, method, amount, reference, is_repeated_reference, replaces_id`,
      `payments where session_id = $1`,
    ),
    selectRows(
      `id, from_session_id, to_session_id, signed_by, ${encodeTime("outgoing_confirmed_at")},
        ${encodeTime("incoming_confirmed_at")}, ${encodeTime("cancelled_at")}, cancelled_by,
        moved_product_ids`,
      `handovers where from_session_id = $1
        or (from_session_id = previous.id and to_session_id = $1)`,
    ),
    selectRows(
      `${AUTHORSHIP}, movement_id, product_id, booked_qty, claimed_qty, note, answer,
        answer_note, answered_by, ${encodeTime("answered_at")}`,
      `delivery_queries where session_id = $1`,
    ),
    selectRows(
      `${AUTHORSHIP}, product_id, field, previous_value, value, note`,
      `corrections where session_id = $1`,
    ),
    selectRows(`${AUTHORSHIP}, amount, reason, note, replaces_id`, `excuses where session_id = $1`),
    selectRows(
      `${AUTHORSHIP}, cause, note, product_ids, expected_delta, collected_delta, excused_delta`,
      `result_changes where session_id = $1`,
    ),
  ];
}

const CONTENT_QUERIES = [...listFigureQueries(), ...listStockQueries(), ...listReviewQueries()];

const SELECT_CONTENT = `select json_build_array(${CONTENT_QUERIES.join()}) as content
  from sessions sealed
  left join sessions previous
    on previous.section = sealed.section and previous.ordinal = sealed.ordinal - 1
  where sealed.id = $1`;

/** The canonical JSON of all that a session's seal covers, or null when no session has the id. */
export async function readSealedContent(
  database: Queryable,
  sessionId: string,
): Promise<string | null> {
  const [row] = await executePrepared<{ content: unknown }>(database, SELECT_CONTENT, [sessionId]);
  // Serializing again removes PostgreSQL's own whitespace, which may differ between its versions.
  return row ? JSON.stringify(row.content) : null;
}
