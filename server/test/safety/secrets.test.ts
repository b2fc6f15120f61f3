import { ROUTES } from "@fournil/domain";
import { expect } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";
import { ShopDriver } from "../../../dev/support/shop-driver";
import { createFetchTransport } from "../../../dev/support/transport";
import { runPostgresTool } from "../../src/backups/postgres-tools";
import { readExport } from "../reports/readers";
import { expectRefusal, FIRST_DAY, test } from "../support/fixtures";
import { createServerProcess } from "../support/processes";

const PIN_PATTERN = /(?<![\w.:])90817\d(?!\w)/;
const PIN_HASH_PREFIX = "$argon2";

/** Sends PINs that match PIN_PATTERN through the PIN prompts, and returns the tokens in use. */
async function exercisePinPrompts(shop: ShopDriver) {
  await shop.setUpShop({ ...LOGINS.owner, pin: "908171" }, { businessName: "Chez Pauline" });
  const aicha = await shop.createUser({ ...LOGINS.aicha, pin: "908172" });
  const brice = await shop.createUser({ ...LOGINS.brice, pin: "908173" });
  await expectRefusal(shop.signIn({ ...aicha, pin: "908174" }), "wrong_pin");
  const session = await shop.openSession(aicha, {});
  await shop.endSession(await shop.handOver(session, brice, {}), {});
  await shop.validateSession(session);
  await shop.closeSession(session);
  await shop.call(aicha, "changePin", { body: { pin: aicha.pin, newPin: "908175" } });
  await shop.call(shop.admin, "updateUser", {
    params: { id: brice.id },
    body: { pin: "908176", adminPin: shop.admin.pin },
  });
  return { session, tokens: [shop.admin.token, aicha.token, brice.token] };
}

function expectNoPinOrToken(text: string, tokens: string[]) {
  expect(text).not.toMatch(PIN_PATTERN);
  for (const token of tokens) expect(text).not.toContain(token);
}

test("the database holds no PIN or token in clear", async ({ shop, database }) => {
  const { tokens } = await exercisePinPrompts(shop);

  const dump = await runPostgresTool("pg_dump", database, ["--data-only"]);

  expect(dump.split(PIN_HASH_PREFIX)).toHaveLength(tokens.length + 1);
  expectNoPinOrToken(dump, tokens);
});

test("no export or GET response holds a PIN, a PIN hash or a token", async ({ app, shop }) => {
  const { session, tokens } = await exercisePinPrompts(shop);
  const { id: productId } = await shop.createProduct("Baguette", "bakery", 150);
  const days = { day: FIRST_DAY, from: FIRST_DAY, to: FIRST_DAY, month: "2027-03" };
  const query = { ...days, section: "bakery", sellerId: session.seller.id, productId };
  const headers = { authorization: `Bearer ${shop.admin.token}` };

  let bodies = JSON.stringify(await readExport(app, shop.admin, query));
  for (const { path } of Object.values(ROUTES).filter(({ method }) => method === "GET")) {
    bodies += (await app.inject({ url: path.replace(":id", session.id), query, headers })).body;
  }

  expect(bodies).toContain("pin_reset");
  expect(bodies).not.toContain(PIN_HASH_PREFIX);
  expectNoPinOrToken(bodies, tokens);
});

test("the log holds no PIN, PIN hash or token, even of a failed query", async ({
  scratchDatabase,
  database,
}) => {
  const server = await createServerProcess(scratchDatabase.url, { LOG_LEVEL: "debug" });
  await server.start();
  const shop = new ShopDriver(createFetchTransport(server.url));
  const { tokens } = await exercisePinPrompts(shop);
  await database.execute("alter table users add constraint failing_check check (false) not valid");

  await expectRefusal(shop.createUser({ ...LOGINS.clerk, pin: "908177" }), "internal");

  await expect.poll(() => server.output, { timeout: 30_000 }).toContain("failing_check");
  expect(server.output).not.toContain(PIN_HASH_PREFIX);
  expectNoPinOrToken(server.output, tokens);
});
