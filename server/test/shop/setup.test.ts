import { LOGINS } from "../../../dev/demo/logins";
import { expect } from "vitest";
import { expectRefusal, test } from "../support/fixtures";

const SETTINGS = { businessName: "Le Fournil" };

test("reports whether the shop has users", async ({ shop }) => {
  expect(await shop.call(null, "getStatus")).toMatchObject({ hasUsers: false });
  await shop.setUpShop(LOGINS.owner, SETTINGS);
  expect(await shop.call(null, "getStatus")).toMatchObject({ hasUsers: true, ...SETTINGS });
});

test("defaults to XAF, Douala's time and PINs of four digits", async ({ shop }) => {
  await shop.setUpShop(LOGINS.owner, SETTINGS);
  const { settings } = await shop.call(shop.admin, "getShop");
  expect(settings).toEqual({
    ...SETTINGS,
    currency: "XAF",
    timeZone: "Africa/Douala",
    pinLength: 4,
  });
});

test("accepts one of two concurrent setups", async ({ shop }) => {
  const results = await Promise.allSettled([
    shop.setUpShop(LOGINS.owner, SETTINGS),
    shop.setUpShop(LOGINS.clerk, SETTINGS),
  ]);
  expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("locks the currency once a product exists", async ({ shop, staff }) => {
  await expectRefusal(
    shop.call(staff.owner, "updateSettings", { body: { currency: "EUR" } }),
    "currency_locked",
  );
});
