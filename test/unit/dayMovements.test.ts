import {
  buildMovementViews,
  buildTimeline,
  getTimeRange,
  overlayPendingWrites,
  selectDeviceLedger,
  type QueuedWrite,
} from "@fournil/domain";
import { beforeEach, expect, it } from "vitest";

import { mergeDayMovements } from "@/services/dayMovements";

import { CLERK, TestSection } from "../../domain/test/support/test-section";

let section: TestSection;
let newestLineId: string;

beforeEach(() => {
  section = new TestSection();
  const session = section.openSession("aicha", {});
  section.recordReceipt({ baguette: 100 });
  section.handOver(session, "brice", { baguette: 10 });
  newestLineId = section.recordReceipt({ baguette: 50 });
  section.advanceMinutes(1);
});

function listServerMovements() {
  const { ledger, gaps, spans } = section.timeline;
  return buildMovementViews(ledger, [...gaps, ...spans]);
}

function mergeMovements({
  writes = [] as QueuedWrite[],
  serverMovements = listServerMovements(),
  day = "2027-03-01",
}) {
  const serverLedger = selectDeviceLedger(section.timeline.ledger, CLERK);
  const pendingWrites = writes.map((write) => ({ write, actor: CLERK, occurredAt: section.now }));
  const timeline = overlayPendingWrites(buildTimeline(serverLedger), pendingWrites);
  return mergeDayMovements(
    serverMovements,
    [{ serverLedger, timeline }],
    getTimeRange(day, day, "UTC"),
  );
}

it("lists each of the day's movements once, newest first", () => {
  expect(mergeMovements({})).toMatchObject([
    { sellerId: "brice", lines: [{ qty: 50 }], isPending: false },
    { sellerId: "aicha", lines: [{ qty: 100 }] },
  ]);
});

it("lists the current session's movements without a server response", () => {
  expect(mergeMovements({ serverMovements: [] })).toMatchObject([{ lines: [{ qty: 50 }] }]);
});

it("omits the movements of another day", () => {
  expect(mergeMovements({ day: "2027-03-02" })).toEqual([]);
});

it("marks an unsent receipt as pending", () => {
  const lines = [{ productId: "loaf", qty: 4 }];
  const [newest] = mergeMovements({
    writes: [
      {
        route: "recordMovement",
        body: { id: "unsent", type: "receipt", section: "bakery", lines },
      },
    ],
  });
  expect(newest).toMatchObject({ id: "unsent", sellerId: "brice", isPending: true });
});

it("lists an unsent correction as pending beside its reversed original", () => {
  const movements = mergeMovements({
    writes: [
      {
        route: "reverseMovement",
        params: { id: newestLineId },
        body: { id: "unsent", note: "typo", qty: 5 },
      },
    ],
  });
  expect(movements.slice(0, 2)).toMatchObject([
    { isCorrection: true, isPending: true, lines: [{ qty: 5 }] },
    { isPending: false, lines: [{ qty: 50, reversal: { correctedQty: 5 } }] },
  ]);
});
