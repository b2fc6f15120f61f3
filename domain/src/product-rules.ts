import type { ProductFields } from "./schemas";
import { normalizeText } from "./text";

/** One name is sold at several prices, so only equal keys are duplicates. */
export function getProductKey({ name, section, unitPrice }: ProductFields): string {
  return `${section}:${unitPrice}:${normalizeText(name)}`;
}
