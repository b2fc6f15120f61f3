import { listUnique, type SessionLine } from "@fournil/domain";

/** The distinct prices that applied to `line`, oldest first. */
export function listLinePrices(line: SessionLine): number[] {
  return listUnique([...line.priceTiers, line].map(({ unitPrice }) => unitPrice));
}
