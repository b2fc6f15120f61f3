import { sumBy } from "../collections";
import { requireFound } from "../errors";
import type { Count, Ledger, Product, SessionLine, SessionRecord } from "../schemas";
import { filterBySession } from "./changes";
import { findCount, getSignedQuantities } from "./counts";
import { compareByOccurrence } from "./movements";
import { buildPriceSchedule, splitByPrice, sumTiers } from "./pricing";
import { createCountStep, createMovementStep, fillRunningFigures, isCountStep } from "./steps";
import { computeSessionTotals } from "./totals";
import type { Movement, SessionSpan, StockStep } from "./types";

type SpanRecords = Omit<SessionSpan, "kind" | "stepsByProduct" | "lines" | "totals">;

export function isInSession({ openedAt, cutOffAt }: SessionRecord, timestamp: string): boolean {
  return timestamp >= openedAt && (cutOffAt === null || timestamp <= cutOffAt);
}

/** Each product's movements and quick counts, in no particular order. */
function collectInnerSteps(movements: Movement[], quickCounts: Count[]): Map<string, StockStep[]> {
  const stepsByProduct = new Map<string, StockStep[]>();
  function addStep(productId: string, step: StockStep): void {
    const steps = stepsByProduct.get(productId);
    if (steps) steps.push(step);
    else stepsByProduct.set(productId, [step]);
  }
  for (const movement of movements) addStep(movement.productId, createMovementStep(movement));
  for (const count of quickCounts) {
    for (const { productId, qty } of count.lines) addStep(productId, createCountStep(count, qty));
  }
  return stepsByProduct;
}

function buildProductSteps(
  records: SpanRecords,
  productId: string,
  innerSteps: StockStep[],
): StockStep[] {
  const lineBefore = records.gapBefore.lines.get(productId);
  const steps = [
    createCountStep(records.incomingCount, lineBefore?.ruledIncomingQty ?? 0),
    ...(lineBefore?.waitingDeliveries.map(createMovementStep) ?? []),
    ...innerSteps.sort(compareByOccurrence),
  ];
  if (records.outgoingCount) {
    const outgoingQty = records.gapAfter?.lines.get(productId)?.ruledOutgoingQty ?? 0;
    steps.push(createCountStep(records.outgoingCount, outgoingQty));
  }
  fillRunningFigures(steps);
  return steps;
}

function buildSessionLine(
  ledger: Ledger,
  session: SessionRecord,
  product: Product,
  steps: StockStep[],
  signed: Pick<SessionLine, "signedIncoming" | "signedOutgoing">,
): SessionLine {
  const sumSteps = (kind: StockStep["kind"]): number =>
    sumBy(steps, (step) => (step.kind === kind ? step.qty : 0));
  const incoming = sumSteps("incoming");
  const assigned = sumSteps("receipt");
  const returned = sumSteps("return");
  const stock = steps.at(-1)?.balance ?? 0;
  const sold = incoming + assigned - returned - stock;
  const schedule = buildPriceSchedule(ledger, session, product, steps);
  const priceTiers = splitByPrice(schedule, sold);
  return {
    productId: product.id,
    incoming,
    assigned,
    returned,
    outgoing: session.state === "open" ? null : stock,
    stock,
    sold,
    expected: sumTiers(priceTiers),
    countError: sold < 0,
    unitPrice: schedule.latestPrice,
    priceTiers,
    signedIncoming: signed.signedIncoming,
    signedOutgoing: signed.signedOutgoing,
    countedAt: steps.findLast(isCountStep)?.occurredAt ?? session.openedAt,
    awaitsQuickCount: schedule.awaitsQuickCount,
  };
}

export function buildSpan(
  ledger: Ledger,
  allMovements: Movement[],
  session: SessionRecord,
  gaps: Pick<SessionSpan, "gapBefore" | "gapAfter">,
): SessionSpan {
  const records: SpanRecords = {
    ...gaps,
    session,
    incomingCount: requireFound(findCount(ledger, session.id, "incoming"), "Incoming count"),
    outgoingCount: findCount(ledger, session.id, "outgoing"),
    movements: allMovements.filter(({ batch }) => isInSession(session, batch.occurredAt)),
  };
  const quickCounts = filterBySession(ledger.counts, session.id).filter(
    (count) => count.kind === "interim" && isInSession(session, count.occurredAt),
  );
  const innerSteps = collectInnerSteps(records.movements, quickCounts);
  const signedIncoming = getSignedQuantities(records.incomingCount);
  const signedOutgoing = getSignedQuantities(records.outgoingCount);

  const stepsByProduct = new Map<string, StockStep[]>();
  const lines: SessionLine[] = [];
  for (const product of ledger.products) {
    const steps = buildProductSteps(records, product.id, innerSteps.get(product.id) ?? []);
    const isCounted = signedIncoming.has(product.id) || signedOutgoing.has(product.id);
    if (!isCounted && steps.every((step) => step.qty === 0)) continue;
    stepsByProduct.set(product.id, steps);
    lines.push(
      buildSessionLine(ledger, session, product, steps, {
        signedIncoming: signedIncoming.get(product.id) ?? 0,
        signedOutgoing: records.outgoingCount ? (signedOutgoing.get(product.id) ?? 0) : null,
      }),
    );
  }
  const totals = computeSessionTotals(ledger, session.id, lines);
  return { kind: "session", ...records, stepsByProduct, lines, totals };
}
