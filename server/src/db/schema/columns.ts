import * as domain from "@fournil/domain";
import { customType, pgEnum } from "drizzle-orm/pg-core";

/** A timestamp that is read as the ISO 8601 UTC string that the domain compares. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const roleEnum = pgEnum("user_role", domain.ROLES);
export const sectionEnum = pgEnum("shop_section", domain.SECTIONS);
export const sessionStateEnum = pgEnum("session_state", domain.SESSION_STATES);
export const countKindEnum = pgEnum("count_kind", domain.COUNT_KINDS);
export const movementTypeEnum = pgEnum("movement_type", domain.MOVEMENT_TYPES);
export const returnReasonEnum = pgEnum("return_reason", domain.RETURN_REASONS);
export const paymentMethodEnum = pgEnum("payment_method", domain.PAYMENT_METHODS);
export const rulingEnum = pgEnum("dispute_ruling", domain.RULINGS);
export const queryAnswerEnum = pgEnum("query_answer", domain.QUERY_ANSWERS);
export const correctedFieldEnum = pgEnum("corrected_field", domain.CORRECTED_FIELDS);
export const excuseReasonEnum = pgEnum("excuse_reason", domain.EXCUSE_REASONS);
export const resultChangeCauseEnum = pgEnum("result_change_cause", domain.RESULT_CHANGE_CAUSES);
