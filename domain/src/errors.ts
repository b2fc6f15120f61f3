import type { ErrorBody } from "./schemas";

export const STATUS_BY_ERROR_CODE = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  wrong_pin: 403,
  pin_required: 403,
  not_found: 404,
  session_closed: 409,
  session_validated: 409,
  session_already_open: 409,
  wrong_state: 409,
  exceeds_stock: 409,
  exceeds_shortfall: 409,
  count_incomplete: 409,
  count_stale: 409,
  needs_review: 409,
  product_in_stock: 409,
  product_unavailable: 409,
  duplicate: 409,
  already_set_up: 409,
  already_reversed: 409,
  already_replaced: 409,
  already_queried: 409,
  same_seller: 409,
  seller_on_duty: 409,
  last_admin: 409,
  currency_locked: 409,
  too_large: 413,
  locked: 423,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as [ErrorCode, ...ErrorCode[]];

export type ErrorDetails = Omit<ErrorBody, "code" | "message">;

/** A refusal. The server answers it as `{code, message, ...details}`, and the client rethrows it. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = "DomainError";
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function requireFound<T>(value: T | null | undefined, description: string): T {
  if (value === undefined || value === null) {
    throw new DomainError("not_found", `${description} not found`);
  }
  return value;
}
