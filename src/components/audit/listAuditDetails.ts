import { listUnique, type AuditAction, type AuditEntry } from "@fournil/domain";

import type { audit } from "@/locales/en/audit";

import {
  getProductLabel,
  type AuditContext,
  type AuditFields,
  type AuditSnapshot,
} from "./auditSnapshot";

type DetailField = keyof typeof audit.fields;
type FieldFormatters = {
  [Field in DetailField]: (value: AuditFields[Field], snapshot: AuditSnapshot) => string;
};

export interface AuditDetail {
  label: string;
  /** Null unless the entry replaced an earlier value. */
  before: string | null;
  after: string;
}

const SETTINGS_FIELDS: DetailField[] = ["businessName", "currency", "timeZone", "pinLength"];
const RESULT_FIELDS: DetailField[] = ["state", "expected", "collected", "shortfall"];

const FIELDS_BY_ACTION: Partial<Record<AuditAction, DetailField[]>> = {
  session_opened: ["totalQty"],
  session_ended: ["totalQty"],
  handover_signed: ["totalQty"],
  handover_confirmed: ["totalQty", "disputeCount"],
  quick_count_recorded: ["firstLines"],
  count_corrected: ["qty", "note"],
  receipt_recorded: ["firstLines", "occurredAt"],
  return_recorded: ["firstLines", "reason", "occurredAt"],
  movement_reversed: ["qty", "note"],
  forgotten_movement_added: ["firstLines", "reason", "note"],
  delivery_queried: ["qty", "note"],
  entry_refused: ["code", "firstLines", "amount", "occurredAt"],
  payment_recorded: ["method", "reference"],
  payment_replaced: ["amount", "method", "reference"],
  dispute_ruled: ["outgoingQty", "incomingQty", "ruling", "note"],
  delivery_query_answered: ["bookedQty", "claimedQty", "note"],
  price_corrected: ["unitPrice", "note"],
  shortfall_excused: ["amount", "reason", "note"],
  session_validated: [...RESULT_FIELDS, "acceptedWarnings", "note"],
  session_reopened: ["state"],
  session_closed: RESULT_FIELDS,
  product_updated: ["name", "section", "unitPrice", "active"],
  user_created: ["username", "role", "section"],
  user_updated: ["name", "username", "role", "section", "active"],
  account_locked: ["lockedUntil"],
  shop_set_up: SETTINGS_FIELDS,
  settings_updated: SETTINGS_FIELDS,
};

/** These snapshot a whole record, of which only the changed fields are listed. */
const UPDATE_ACTIONS: AuditAction[] = ["product_updated", "user_updated", "settings_updated"];

function createFieldFormatters(entry: AuditEntry, context: AuditContext): FieldFormatters {
  const { t } = context;
  const { formatDayAndTime, formatMoney, formatQuantity, formatTime } = context.format;

  return {
    acceptedWarnings: (codes) =>
      listUnique(codes)
        .map((code) => t(`warnings.${code}`))
        .join(", "),
    active: (isActive) => t(isActive ? "yes" : "no"),
    amount: formatMoney,
    bookedQty: formatQuantity,
    businessName: String,
    claimedQty: formatQuantity,
    code: (code) => t(`errors:codes.${code}`),
    collected: formatMoney,
    currency: String,
    disputeCount: formatQuantity,
    expected: formatMoney,
    firstLines: (firstLines, { lineCount }) => {
      const lines = firstLines
        .map((line) => `${formatQuantity(line.qty)} ${getProductLabel(line.productId, context)}`)
        .join(", ");
      const count = (lineCount ?? 0) - firstLines.length;
      return count > 0 ? t("moreLines", { lines, count }) : lines;
    },
    incomingQty: formatQuantity,
    lockedUntil: formatTime,
    method: (method) => t(`common:paymentMethods.${method}`),
    name: String,
    note: String,
    occurredAt: (timestamp) => {
      const text = formatDayAndTime(timestamp);
      return text === formatDayAndTime(entry.at) ? "" : text;
    },
    outgoingQty: formatQuantity,
    pinLength: formatQuantity,
    qty: formatQuantity,
    reason: (reason) => {
      const labels = {
        ...t("common:returnReasons", { returnObjects: true }),
        ...t("common:excuseReasons", { returnObjects: true }),
      };
      return labels[reason];
    },
    reference: String,
    role: (role) => t(`common:roles.${role}`),
    ruling: (ruling) => t(`rulings.${ruling}`),
    section: (section) => t(`common:sections.${section}`),
    shortfall: formatMoney,
    state: (state) => t(`common:sessionStates.${state}`),
    timeZone: String,
    totalQty: formatQuantity,
    unitPrice: formatMoney,
    username: String,
  };
}

function formatField<Field extends DetailField>(
  formatters: FieldFormatters,
  field: Field,
  snapshot: AuditSnapshot,
): string {
  const value: AuditFields[Field] | null | undefined = snapshot[field];
  return value === undefined || value === null ? "" : formatters[field](value, snapshot);
}

/** The values that accompany an entry's sentence, each with the value it replaced. */
export function listAuditDetails(entry: AuditEntry, context: AuditContext): AuditDetail[] {
  const { t } = context;
  const formatters = createFieldFormatters(entry, context);
  const fields = FIELDS_BY_ACTION[entry.action] ?? [];

  return fields.flatMap((field): AuditDetail[] => {
    const label = t(`fields.${field}`);
    const before = formatField(formatters, field, entry.before ?? {});
    const after = formatField(formatters, field, entry.after ?? {});
    if (before !== after) return [{ label, before: before || null, after: after || t("none") }];
    if (after === "" || UPDATE_ACTIONS.includes(entry.action)) return [];
    return [{ label, before: null, after }];
  });
}
