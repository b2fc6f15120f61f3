import { and, eq, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/connection";
import { definePreparedQuery } from "../db/prepared";
import { payments } from "../db/schema";

const replacements = alias(payments, "replacements");

const selectPaymentsByReference = definePreparedQuery("select_payments_by_reference", (database) =>
  database
    .select({ id: payments.id })
    .from(payments)
    .leftJoin(replacements, eq(replacements.replacesId, payments.id))
    .where(
      and(eq(payments.referenceKey, sql.placeholder("referenceKey")), isNull(replacements.id)),
    ),
);

/** True when a payment in force, other than the one being edited, has `referenceKey`. */
export async function isReferenceUsed(
  database: Queryable,
  referenceKey: string | null,
  editedPaymentId: string | null | undefined,
): Promise<boolean> {
  if (!referenceKey) return false;
  const rows = await selectPaymentsByReference(database, { referenceKey });
  return rows.some(({ id }) => id !== editedPaymentId);
}
