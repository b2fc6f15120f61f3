import { once } from "node:events";
import { get } from "node:http";
import { expect } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";
import { FIRST_DAY, test } from "../support/fixtures";
import { readExport, requestExport } from "./readers";

const RANGE = { from: FIRST_DAY, to: FIRST_DAY };

test("writes a movement in the user's language and the shop's time zone", async ({
  app,
  shop,
  staff,
}) => {
  await shop.openSession(staff.aicha, { Baguette: 20 });
  await shop.recordReturn({ Baguette: 5 }, { reason: "damaged" });

  const workbook = await readExport(app, staff.owner, { ...RANGE, language: "fr" });

  expect(workbook["Mouvements"]).toEqual([
    {
      Date: new Date("2027-03-01T00:00Z"),
      Heure: new Date("2027-03-01T06:00Z"),
      Rayon: "Boulangerie",
      Type: "Retour",
      Produit: "Baguette",
      "Prix actuel (FCFA)": 150,
      Reçu: null,
      Retourné: 5,
      Annulé: null,
      Motif: "Abîmé",
      Vendeur: "Aïcha",
      "Saisi par": "Samuel",
      "Annulé par": null,
      Note: null,
    },
  ]);
});

test("keeps a name that looks like a formula or markup as text", async ({ app, shop, staff }) => {
  const name = '=SUM(1,2)&"</t><f>1</f>"';
  await shop.createProduct(name, "bakery", 100);
  await shop.recordReceipt({ [name]: 3 });

  const workbook = await readExport(app, staff.owner, RANGE);

  expect(workbook["Movements"]).toMatchObject([{ Product: name }]);
});

test("writes money in the currency's own decimals", async ({ app, shop }) => {
  await shop.setUpShop(LOGINS.owner, { businessName: "Le Pétrin", currency: "EUR" });
  await shop.createProduct("Baguette", "bakery", 115);
  const session = await shop.openSession(await shop.createUser(LOGINS.aicha), { Baguette: 3 });
  await shop.endSession(session, { Baguette: 0 });

  const workbook = await readExport(app, shop.admin, RANGE);

  expect(workbook["Sessions"]).toMatchObject([{ "Sold value (EUR)": 3.45 }]);
});

test("runs at most two exports at a time", async ({ app, staff }) => {
  const query = { from: "2027-01-01", to: FIRST_DAY };
  const responses = await Promise.all([1, 2, 3].map(() => requestExport(app, staff.owner, query)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 429]);
});

test("releases its database connection when the client disconnects", async ({
  app,
  database,
  staff,
}) => {
  const countTransactions = async () => {
    const { rowCount } = await database.$client.query(
      `select from pg_stat_activity where datname = current_database()
        and backend_type = 'client backend' and xact_start is not null and pid <> pg_backend_pid()`,
    );
    return rowCount;
  };
  const address = await app.listen({ host: "127.0.0.1", port: 0 });
  const request = get(`${address}/export?from=2018-01-01&to=${FIRST_DAY}`, {
    headers: { authorization: `Bearer ${staff.owner.token}` },
  });
  const [response] = await once(request, "response");
  expect(await countTransactions()).toBe(1);

  response.destroy();

  await expect.poll(countTransactions, { timeout: 5_000 }).toBe(0);
});
