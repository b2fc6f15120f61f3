import { and, eq, isNull, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/connection";
import { payments } from "../db/schema";

const replacements = alias(payments, "replacements");

/** True when a payment in force, other than the one being edited, has `referenceKey`. */
export async function isReferenceUsed(
  database: Queryable,
  referenceKey: string | null,
  editedPaymentId: string | null | undefined,
): Promise<boolean> {
  if (!referenceKey) return false;
  const rows = await database
    .select({ id: payments.id })
    .from(payments)
    .leftJoin(replacements, eq(replacements.replacesId, payments.id))
    .where(
      and(
        eq(payments.referenceKey, referenceKey),
        isNull(replacements.id),
        editedPaymentId ? ne(payments.id, editedPaymentId) : undefined,
      ),
    )
    .limit(1);
  return rows.length > 0;
}
