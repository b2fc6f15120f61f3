import { LIMITS, sumBy } from "@fournil/domain";

export const DIGITS = ["0", "1", "2", "3", "4", "5", "6", "7", "8", "9"] as const;

type Digit = (typeof DIGITS)[number];
type Operator = "*" | "+";
export type ExpressionKey = Digit | Operator | "backspace";

const MAX_EXPRESSION_LENGTH = 40;
const TRAILING_OPERATOR = /[*+]$/;
const TRAILING_ZERO_OPERAND = /(^|[*+])0$/;

export function isOperator(key: ExpressionKey): key is Operator {
  return key === "*" || key === "+";
}

export function hasOperator(expression: string): boolean {
  return /[*+]/.test(expression);
}

/** Evaluates a sum of products such as "4*30+7". A trailing operator is ignored. */
export function evaluateExpression(expression: string): number {
  const terms = expression.replace(TRAILING_OPERATOR, "").split("+");
  return sumBy(terms, (term) =>
    term.split("*").reduce((product, factor) => product * Number(factor), 1),
  );
}

/** Returns `expression` after `key`, or null when the result would be too large or too long. */
export function applyKey(expression: string, key: ExpressionKey): string | null {
  if (key === "backspace") return expression.slice(0, -1);
  if (isOperator(key) && expression === "") return "";

  const result = isOperator(key)
    ? expression.replace(TRAILING_OPERATOR, "") + key
    : expression.replace(TRAILING_ZERO_OPERAND, "$1") + key;
  const isWithinLimits =
    result.length <= MAX_EXPRESSION_LENGTH && evaluateExpression(result) <= LIMITS.quantity;
  return isWithinLimits ? result : null;
}

/** Formats "4*30+7" as "4 × 30 + 7". */
export function formatExpression(expression: string): string {
  return expression.replaceAll("*", " × ").replaceAll("+", " + ").trim();
}
