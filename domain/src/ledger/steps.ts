import type { Count } from "../schemas";
import type { Movement, StockStep } from "./types";

export function createCountStep(count: Count, qty: number): StockStep {
  const { id, kind, occurredAt, createdAt, createdBy } = count;
  return {
    kind,
    recordId: id,
    writeId: id,
    qty,
    occurredAt,
    createdAt,
    createdBy,
    balance: 0,
    soldSoFar: 0,
  };
}

export function createMovementStep({ id, qty, batch }: Movement): StockStep {
  const { occurredAt, createdAt, createdBy } = batch;
  const kind = batch.type === "return" ? "return" : "receipt";
  return {
    kind,
    recordId: id,
    writeId: batch.id,
    qty,
    occurredAt,
    createdAt,
    createdBy,
    balance: 0,
    soldSoFar: 0,
  };
}

/** Sets `balance` and `soldSoFar` on one product's `steps`, which start with its incoming count. */
export function fillRunningFigures(steps: StockStep[]): void {
  let balance = 0;
  let soldSoFar = 0;
  for (const step of steps) {
    if (step.kind === "incoming" || step.kind === "receipt") {
      balance += step.qty;
    } else if (step.kind === "return") {
      balance -= step.qty;
    } else {
      soldSoFar += balance - step.qty;
      balance = step.qty;
    }
    step.balance = balance;
    step.soldSoFar = soldSoFar;
  }
}

/** The last step at or before `timestamp`, which must lie within the session. */
export function findStepAt(steps: StockStep[], timestamp: string): StockStep | undefined {
  return steps.findLast((step) => step.occurredAt <= timestamp);
}

export function isCountStep(step: StockStep): boolean {
  return step.kind !== "receipt" && step.kind !== "return";
}
