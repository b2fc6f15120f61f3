import { ERROR_CODES } from "@fournil/domain";
import { describe, expect, it } from "vitest";

import { en } from "@/locales/en";
import { fr } from "@/locales/fr";

function listStrings(node, path = "") {
  if (typeof node === "string") return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listStrings(child, `${path}.${key}`));
}

/** A singular may spell its count out ("one product"), so `count` is optional there. */
function listVariables(path, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== "count" || !path.endsWith("_one")).sort();
}

function indexVariables(area) {
  return Object.fromEntries(
    listStrings(area).map(([path, text]) => [path, listVariables(path, text)]),
  );
}

it("has the same keys and variables in both languages", () => {
  expect(indexVariables(fr)).toEqual(indexVariables(en));
});

describe.each(Object.entries({ en, fr }))("%s", (_language, resources) => {
  it("has no empty string", () => {
    expect(listStrings(resources).filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  it("has a message for every error code", () => {
    expect(Object.keys(resources.errors.codes).sort()).toEqual([...ERROR_CODES].sort());
  });
});
