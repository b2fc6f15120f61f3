import type { AuditEntry } from "@fournil/domain";

import type { audit } from "@/locales/en/audit";

import { getProductLabel, type AuditContext, type AuditSnapshot } from "./auditSnapshot";

type SentenceKey = keyof typeof audit.sentences;

/** The action itself, unless the entry's content selects a more specific sentence. */
function getSentenceKey(entry: AuditEntry): SentenceKey {
  const { action, userId } = entry;
  const before: AuditSnapshot = entry.before ?? {};
  const after: AuditSnapshot = entry.after ?? {};

  switch (action) {
    case "session_ended":
    case "handover_signed":
      return after.witnessId ? `${action}_witnessed` : action;
    case "movement_reversed":
      if (after.type === "return") return after.qty ? "return_corrected" : "return_reversed";
      return after.qty ? "receipt_corrected" : "receipt_reversed";
    case "forgotten_movement_added":
      return after.type === "return" ? "forgotten_return_added" : "forgotten_receipt_added";
    case "entry_refused":
      return `${after.type ?? "receipt"}_refused`;
    case "count_corrected":
      return after.kind === "incoming" ? "incoming_count_corrected" : "outgoing_count_corrected";
    case "delivery_query_answered":
      return after.answer === "upheld" ? "delivery_query_upheld" : "delivery_query_declined";
    case "shortfall_excused":
      return after.amount === 0 ? "excuse_withdrawn" : action;
    case "product_updated":
      if (before.active === after.active) return action;
      return after.active ? "product_reactivated" : "product_deactivated";
    case "user_updated":
      if (before.active === after.active) return action;
      return after.active ? "user_reactivated" : "user_deactivated";
    case "pin_reset":
      return userId ? action : "pin_reset_on_server";
    case "wrong_pin_entered":
      return userId ? action : "unknown_username_entered";
    default:
      return action;
  }
}

export function buildAuditSentence(entry: AuditEntry, context: AuditContext): string {
  const { t, format, getStaffName } = context;
  const after: AuditSnapshot = entry.after ?? {};

  return t(`sentences.${getSentenceKey(entry)}`, {
    actor: getStaffName(entry.userId),
    user: getStaffName(entry.entityId),
    seller: getStaffName(after.sellerId),
    outgoingSeller: getStaffName(after.outgoingSellerId),
    witness: getStaffName(after.witnessId),
    product: getProductLabel(after.productId, context),
    name: after.name ?? "",
    price: format.formatMoney(after.unitPrice ?? 0),
    amount: format.formatMoney(after.amount ?? 0),
    section: after.section ? t(`common:sections.${after.section}`) : "",
  });
}
