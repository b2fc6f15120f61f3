import type { ShopDriver } from "../../../dev/support/shop-driver";
import type { SmallShopStaff } from "../../../dev/support/small-shop";
import type { TestClock } from "../support/fixtures";

export const DAYS = ["2027-03-01", "2027-03-02", "2027-03-03"];

/**
 * Records three days of trade. The bakery's baguettes:
 *
 * | Session        | In | Received | Returned | Out | Sold | Value  | Collected |
 * | -------------- | -- | -------- | -------- | --- | ---- | ------ | --------- |
 * | 1: Aïcha       | 10 | 180      | 5        | 15  | 170  | 25,500 | 25,000    |
 * | 1 to 2: Brice  | 13 | 150      | 0        | 20  | 143  | 21,450 | 21,650    |
 * | 2: Aïcha       | 8  | 292      | 0        | 6   | 294  | 46,450 | 46,000    |
 * | 3, open: Brice | 5  | 50       | 0        | 25  | 30   | 5,250  | 0         |
 */
export async function recordThreeDays(shop: ShopDriver, staff: SmallShopStaff, clock: TestClock) {
  const morning = await shop.openSession(staff.aicha, { Baguette: 10 });
  const pastry = await shop.openSession(staff.mireille, {});
  clock.setTime("06:30");
  const { movements } = await shop.recordReceipt({ Baguette: 200 });
  await shop.recordReceipt({ Croissant: 40 }, { section: "pastry" });
  clock.setTime("09:00");
  await shop.call(staff.clerk, "reverseMovement", {
    params: { id: movements[0].id },
    body: { ...shop.createEnvelope(staff.clerk), qty: 180, note: "Two trays short" },
  });
  await shop.recordReturn({ Baguette: 5 }, { reason: "damaged" });
  await shop.recordReturn({ Croissant: 3 }, { section: "pastry", reason: "expired" });
  clock.setTime("20:00");
  await shop.recordPayment(pastry, 14_850);
  await shop.endSession(pastry, { Croissant: 4 });
  await shop.recordPayment(morning, 25_000);
  const night = await shop.handOver(morning, staff.brice, { Baguette: 15 }, { Baguette: 13 });
  await shop.ruleOnDispute((await shop.getSession(night)).disputes[0], "loss");
  clock.setTime("21:00");
  await shop.recordReceipt({ Baguette: 100 });
  clock.setTime("23:00");
  await shop.recordQuickCount(night, { Baguette: 70 });

  clock.setTime("00:30", DAYS[1]);
  await shop.recordReceipt({ Baguette: 50 });
  clock.setTime("04:00");
  await shop.recordPayment(night, 21_650, { method: "mtn_money" });
  await shop.endSession(night, { Baguette: 20 });
  clock.setTime("05:00");
  await shop.recordReturn({ Baguette: 12 });
  await shop.recordReceipt({ Baguette: 292 });
  clock.setTime("06:00");
  const secondMorning = await shop.openSession(staff.aicha, { Baguette: 8 });
  clock.setTime("10:00");
  await shop.updateProduct("Baguette", { unitPrice: 175 });
  clock.setTime("10:05");
  await shop.recordQuickCount(secondMorning, { Baguette: 100 });
  clock.setTime("20:00");
  await shop.recordPayment(secondMorning, 46_000);
  await shop.endSession(secondMorning, { Baguette: 6 });
  await shop.call(staff.owner, "excuseShortfall", {
    params: { id: secondMorning.id },
    body: { id: crypto.randomUUID(), amount: 150, reason: "discount" },
  });

  clock.setTime("06:00", DAYS[2]);
  const openSession = await shop.openSession(staff.brice, { Baguette: 5 });
  clock.setTime("07:00");
  await shop.recordReceipt({ Baguette: 50 });
  clock.setTime("09:00");
  await shop.recordQuickCount(openSession, { Baguette: 25 });
}
