import { LIMITS } from "../constants";
import type { PriceListProblem } from "../schemas";
import type { PriceListProblemCode } from "./constants";

const MESSAGES: Record<PriceListProblemCode, (value: string) => string> = {
  columns_unknown: () =>
    "The name or price header is not recognised; set nameColumn and priceColumn",
  unmatched_quote: () => "A quotation mark is unmatched, which can hide the following rows",
  extra_cells: (value) =>
    `"${value}" has an extra cell; quote any value that contains the separator`,
  total_row: (value) => `"${value}" is a total and not a product`,
  name_missing: () => "name is empty",
  name_too_long: (value) => `name "${value}" is longer than ${LIMITS.nameLength} characters`,
  name_invalid: (value) => `name "${value}" contains a control or replacement character`,
  price_missing: (value) => `price of "${value}" is empty`,
  price_invalid: (value) => `price "${value}" is not an amount in the shop's currency`,
  price_ambiguous: (value) =>
    `price "${value}" is ambiguous; write it without a group separator or a third decimal`,
  price_too_precise: (value) => `price "${value}" has more decimals than the shop's currency`,
  price_out_of_range: (value) => `price "${value}" is outside 0 to ${LIMITS.unitPrice} minor units`,
  section_missing: (value) => `"${value}" names neither section; set the section parameter`,
  repeated_row: (value) => `"${value}" repeats an earlier row's name, price and section`,
  product_exists: (value) => `"${value}" already exists at this price in this section`,
};

export function truncateValue(text: string): string {
  return text.length > LIMITS.nameLength ? `${text.slice(0, LIMITS.nameLength)}…` : text;
}

export function createProblem(
  row: number,
  code: PriceListProblemCode,
  text = "",
): PriceListProblem {
  const value = truncateValue(text);
  return { row, message: MESSAGES[code](value), code, value };
}
