import { randomUUID } from "node:crypto";
import {
  buildSessionView,
  buildTimeline,
  DomainError,
  RULINGS,
  STATUS_BY_ERROR_CODE,
} from "@fournil/domain";
import { createRandomInteger } from "../../../dev/support/random";
import { createInjectTransport } from "../../../dev/support/transport";
import { buildApp } from "../../src/app";
import { readSnapshot } from "../../src/db/connection";
import { loadLedger } from "../../src/ledger/load";
import { expect } from "vitest";
import { test } from "../support/fixtures";

const SESSION_COUNT = 8;

/** Sessions of two hours, each followed by changes that reach back to any earlier session or gap. */
async function playRandomSessions({ shop, staff, clock }, drawInteger, switchServer) {
  const drawItem = (items) => items[drawInteger(0, items.length - 1)];
  const drawCounts = () => ({ Baguette: drawInteger(5, 8), Ficelle: drawInteger(0, 2) });
  const sessions = [];
  const changes = [
    () => shop.recordReceipt({ Baguette: drawInteger(1, 3) }, { minutesAgo: drawInteger(0, 600) }),
    () => shop.recordReturn({ Baguette: drawInteger(1, 3) }, { minutesAgo: drawInteger(0, 600) }),
    () => shop.recordPayment(drawItem(sessions), 100),
    () => shop.updateProduct("Baguette", { unitPrice: drawInteger(110, 200) }),
    () => shop.validateSession(drawItem(sessions)),
    async () => {
      for (const dispute of (await shop.getSession(drawItem(sessions))).disputes)
        await shop.ruleOnDispute(dispute, drawItem(RULINGS));
    },
    () => {
      const kind = drawItem(["incoming", "outgoing"]);
      const body = {
        id: randomUUID(),
        productId: shop.getProductId("Baguette"),
        kind,
        qty: drawInteger(5, 8),
        note: "recounted",
      };
      return shop.call(staff.owner, "correctCount", {
        params: { id: drawItem(sessions).id },
        body,
      });
    },
  ];

  for (let index = 0; index < SESSION_COUNT; index++) {
    const hour = 7 + 2 * index;
    clock.setTime(`${String(hour).padStart(2, "0")}:00`);
    sessions.push(await shop.openSession(staff.aicha, drawCounts()));
    for (let changeIndex = 0; changeIndex < 10; changeIndex++) {
      if (drawInteger(0, 5) === 0) switchServer();
      await drawItem(changes)().catch((error) =>
        expect(error).toSatisfy(
          () => error instanceof DomainError && STATUS_BY_ERROR_CODE[error.code] === 409,
        ),
      );
    }
    clock.setTime(`${String(hour + 1).padStart(2, "0")}:00`);
    await shop.endSession(sessions.at(-1), drawCounts());
  }
}

test.for([1, 2])(
  "derives from windows and caches what the whole ledger gives (seed %i)",
  async (seed, { app, database, shop, staff, clock }) => {
    const apps = [app, await buildApp({ database, systemClock: clock.readTime })];
    await playRandomSessions({ shop, staff, clock }, createRandomInteger(seed), () => {
      shop.transport = createInjectTransport(apps.reverse()[0]);
    });

    const whole = buildTimeline(
      await readSnapshot(database, (snapshot) => loadLedger(snapshot, "bakery", 1, SESSION_COUNT)),
    );
    const { items: summaries } = await shop.call(staff.owner, "listSessions");
    expect(summaries.map((summary) => summary.totals).reverse()).toEqual(
      whole.spans.map((span) => span.totals),
    );
    for (const span of whole.spans) {
      expect(await shop.getSession(span.session)).toMatchObject(buildSessionView(whole, span));
    }
    await Promise.all(apps.map((server) => server.close()));
  },
);
