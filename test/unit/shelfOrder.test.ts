import type { Product } from "@fournil/domain";
import { expect, test } from "vitest";

import { applyOrder, listSortedIds, moveIds } from "@/components/products/shelfOrder";

const IDS = ["a", "b", "c", "d"];
const PRODUCTS = [
  { id: "flan", name: "Flan", unitPrice: 300 },
  { id: "eclair", name: "Éclair", unitPrice: 600 },
  { id: "chou", name: "chou", unitPrice: 300 },
] as Product[];

test("moves ids to the start in selection order", () => {
  expect(moveIds(IDS, ["d", "b"], "start")).toEqual(["d", "b", "a", "c"]);
});

test("moves ids to the end", () => {
  expect(moveIds(IDS, ["b", "a"], "end")).toEqual(["c", "d", "b", "a"]);
});

test("moves ids from both sides to just before the target", () => {
  expect(moveIds(IDS, ["a", "d"], { beforeId: "c" })).toEqual(["b", "a", "d", "c"]);
});

test("puts a product that the draft lacks last", () => {
  const ids = applyOrder(PRODUCTS, ["chou", "eclair"]).map(({ id }) => id);
  expect(ids).toEqual(["chou", "eclair", "flan"]);
});

test("sorts names ignoring case and accents", () => {
  expect(listSortedIds(PRODUCTS, "name")).toEqual(["chou", "eclair", "flan"]);
});

test("sorts prices descending and keeps the order of ties", () => {
  expect(listSortedIds(PRODUCTS, "price")).toEqual(["eclair", "flan", "chou"]);
});
