import { randomUUID } from "node:crypto";
import { PRICE_LIST_CONTENT_TYPES, PRICE_LIST_LIMITS } from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import { expect } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { LOGINS } from "../../../dev/demo/logins";
import { expectRefusal, test } from "../support/fixtures";

const { csv: CSV_TYPE, xlsx: XLSX_TYPE } = PRICE_LIST_CONTENT_TYPES;

test.beforeEach(({ shop }) => shop.setUpShop(LOGINS.owner, { businessName: "Fournil" }));

function uploadFile(app, shop, contentType, body, query = {}) {
  const headers = { authorization: `Bearer ${shop.admin.token}`, "content-type": contentType };
  return app.inject({ method: "POST", url: "/products/import-preview", query, headers, body });
}

function createProduct(name, id = randomUUID()) {
  return { id, name, section: "pastry", unitPrice: 300 };
}

function importProducts(shop, products) {
  return shop.call(shop.admin, "importProducts", { body: { products } });
}

async function listProductNames(shop) {
  const { items } = await shop.call(shop.admin, "listProducts");
  return items.map(({ name }) => name);
}

test("previews a CSV file in the shop's currency", async ({ app, shop }) => {
  await shop.call(shop.admin, "updateSettings", { body: { currency: "EUR" } });
  const response = await uploadFile(
    app,
    shop,
    `${CSV_TYPE}; charset=utf-8`,
    "nom;prix\nFlan;2,50 €",
    { section: "pastry" },
  );
  const preview = CONTRACTS.previewProductImport.response.parse(response.json());
  expect(preview.products).toEqual([{ name: "Flan", section: "pastry", unitPrice: 250 }]);
});

test("previews the first xlsx sheet that has a price list", async ({ app, shop }) => {
  const bytes = await writeXlsxFile([
    { sheet: "Notes", data: [["Tarif de mars"]] },
    {
      sheet: "Prix",
      data: [
        ["Name", "Price", "Section"],
        ["Flan", 300, "Pastry"],
      ],
    },
  ]).toBuffer();
  expect((await uploadFile(app, shop, XLSX_TYPE, bytes)).json()).toMatchObject({
    products: [{ name: "Flan", section: "pastry", unitPrice: 300 }],
    sheetNames: ["Notes", "Prix"],
    sheetIndex: 1,
  });
});

test("a preview saves nothing", async ({ app, shop }) => {
  await uploadFile(app, shop, CSV_TYPE, "nom,prix,rayon\nFlan,300,pastry");
  expect(await listProductNames(shop)).toEqual([]);
});

test("refuses a file above the size limit", async ({ app, shop }) => {
  const bytes = Buffer.alloc(PRICE_LIST_LIMITS.fileBytes + 1);
  expect((await uploadFile(app, shop, CSV_TYPE, bytes)).json().code).toBe("too_large");
});

test("refuses a JSON body", async ({ app, shop }) => {
  const response = await uploadFile(app, shop, "application/json", '{"format":"csv","bytes":1}');
  expect(response.json().code).toBe("invalid");
});

test("imports products in file order and omits duplicates", async ({ shop }) => {
  await shop.createProduct("Flan", "pastry", 300);
  await importProducts(
    shop,
    ["Tarte", "FLAN", "Chou", "tarte"].map((name) => createProduct(name)),
  );
  expect(await listProductNames(shop)).toEqual(["Flan", "Tarte", "Chou"]);
});

test("a repeated import creates nothing", async ({ shop }) => {
  const products = [createProduct("Flan"), createProduct("Chou")];
  expect(await importProducts(shop, products)).toEqual({ createdCount: 2 });
  expect(await importProducts(shop, products)).toEqual({ createdCount: 0 });
});

test("saves no product when one reuses an id", async ({ shop }) => {
  const flan = createProduct("Flan");
  await importProducts(shop, [flan]);
  const products = [createProduct("Chou"), createProduct("Tarte", flan.id)];
  await expectRefusal(importProducts(shop, products), "duplicate");
  expect(await listProductNames(shop)).toEqual(["Flan"]);
});
