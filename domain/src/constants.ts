export const ROLES = ["admin", "clerk", "seller"] as const;
export const SECTIONS = ["bakery", "pastry"] as const;
export const SESSION_STATES = ["open", "handed_over", "validated", "closed"] as const;
export const COUNT_KINDS = ["incoming", "interim", "outgoing"] as const;
export const MOVEMENT_TYPES = ["receipt", "assignment", "return"] as const;
export const RETURN_REASONS = ["unsold", "damaged", "expired"] as const;
export const PAYMENT_METHODS = ["cash", "orange_money", "mtn_money"] as const;
export const RULINGS = ["outgoing", "incoming", "loss"] as const;
export const QUERY_ANSWERS = ["upheld", "declined"] as const;
export const CORRECTED_FIELDS = ["incoming", "outgoing", "price"] as const;
export const EXCUSE_REASONS = ["credit_sale", "till_expense", "discount", "other"] as const;

export const WARNING_CODES = [
  "count_error",
  "late_movement",
  "reversed_return",
  "cancelled_handover",
  "witnessed_count",
  "moved_movement",
  "late_takings",
  "repeated_reference",
  "price_change_uncounted",
] as const;

/** What can change a session's result after its outgoing count is signed. */
export const RESULT_CHANGE_CAUSES = [
  "late_movement",
  "movement_correction",
  "payment",
  "ruling",
  "count_correction",
  "price_correction",
  "excuse",
] as const;

export type Role = (typeof ROLES)[number];
export type Section = (typeof SECTIONS)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type CountKind = (typeof COUNT_KINDS)[number];
export type ReturnReason = (typeof RETURN_REASONS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type Ruling = (typeof RULINGS)[number];
export type ExcuseReason = (typeof EXCUSE_REASONS)[number];
export type WarningCode = (typeof WARNING_CODES)[number];
export type ResultChangeCause = (typeof RESULT_CHANGE_CAUSES)[number];

export const LIMITS = {
  quantity: 100_000,
  amount: 999_999_999,
  unitPrice: 10_000_000,
  lineCount: 5_000,
  nameLength: 80,
  usernameLength: 40,
  referenceLength: 64,
  noteLength: 500,
  rangeDays: 4_020,
  writeAgeDays: 366,
  bodyBytes: 2 * 1024 * 1024,
  pageSize: 200,
  closeBatchSize: 100,
  signInsPerMinute: 120,
  minPinLength: 4,
  maxPinLength: 6,
  pinAttempts: 5,
  lockMinutes: 5,
} as const;

export const DEFAULT_CURRENCY = "XAF";
export const DEFAULT_TIME_ZONE = "Africa/Douala";
export const DEFAULT_PORT = 4780;
