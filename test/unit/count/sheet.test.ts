import type { Product } from "@fournil/domain";
import { describe, expect, it, vi } from "vitest";
import type { ExpressionKey } from "@/services/count/expression";
import {
  createSheet,
  getCursorLine,
  getLineQty,
  getMovedQty,
  getQtyToConfirm,
  listQuantityLines,
  type Sheet,
  type SheetRules,
} from "@/services/count/sheet";
import {
  advanceCursor,
  finishSheet,
  initializeCursor,
  pressKey,
  recordSale,
} from "@/services/count/sheetActions";
import { SheetDraft } from "@/services/count/sheetDraft";
import { createStorage } from "./support";

function createProduct(id: string): Product {
  return { id, name: id, section: "bakery", unitPrice: 150, active: true, shelfIndex: 0 };
}

const RULES: SheetRules = {
  products: ["baguette", "loaf", "roll"].map(createProduct),
  foldedProducts: [createProduct("bun")],
};

function openSheet(rules: Partial<SheetRules> = {}, storage = createStorage()) {
  const sheet = createSheet(new SheetDraft(storage, "draft"), { ...RULES, ...rules });
  initializeCursor(sheet);
  return sheet;
}

/** "<" is the backspace key and ">" is Next. */
function typeKeys(sheet: Sheet, keys: string) {
  for (const key of keys) {
    if (key === ">") advanceCursor(sheet);
    else pressKey(sheet, key === "<" ? "backspace" : (key as ExpressionKey));
  }
  return sheet;
}

function deliverBaguettes(sheet: Sheet, qty: number) {
  return createSheet(sheet.draft, { ...RULES, baselines: new Map([["baguette", qty]]) });
}

describe("returning to a counted line", () => {
  it.each([
    ["a digit replaces the figure", "7", 7],
    ["an operator continues it", "+7", 19],
    ["backspace edits it", "<5", 15],
    ["deleting every digit blanks it", "<<", null],
  ])("%s", (_name, keys, expectedQty) => {
    const sheet = typeKeys(openSheet(), "12>");
    sheet.draft.moveCursor("baguette");
    expect(getLineQty(typeKeys(sheet, keys), "baguette")).toBe(expectedQty);
  });
});

describe("the cursor", () => {
  it("wraps to a line that was left blank", () => {
    expect(getCursorLine(typeKeys(openSheet(), "1>>3>"))?.id).toBe("loaf");
  });

  it("goes to the first blank line when finishing early", () => {
    const sheet = typeKeys(openSheet(), ">2>");
    expect(finishSheet(sheet)).toBe("incomplete");
    expect(getCursorLine(sheet)?.id).toBe("baguette");
  });

  it("goes back to the line that a search left", () => {
    const sheet = openSheet();
    sheet.draft.moveCursor("loaf", { returnId: "baguette" });
    expect(getCursorLine(typeKeys(sheet, "2>"))?.id).toBe("baguette");
  });

  it("stays on a line with an error", () => {
    const sheet = openSheet({ describeLine: () => ({ severity: "error", text: "too many" }) });
    expect(advanceCursor(typeKeys(sheet, "9"))).toBe("invalid");
  });

  it("moves past a line with a warning", () => {
    const sheet = openSheet({ describeLine: () => ({ severity: "warning", text: "too many" }) });
    expect(advanceCursor(typeKeys(sheet, "9"))).toBe("moved");
  });
});

describe("finishing", () => {
  it("accepts 0 as a figure, and requires no folded product", () => {
    expect(advanceCursor(typeKeys(openSheet(), "0>2>3"))).toBe("finished");
  });

  it("omits the blank lines of a sheet that allows them", () => {
    const sheet = typeKeys(openSheet({ allowsBlankLines: true }), ">2");
    expect(finishSheet(sheet)).toBe("finished");
    expect(listQuantityLines(sheet)).toEqual([{ productId: "loaf", qty: 2 }]);
  });
});

describe("a sale from a counted line", () => {
  it("never takes the figure below 0", () => {
    const sheet = typeKeys(openSheet(), "1>");
    recordSale(sheet, "baguette");
    recordSale(sheet, "baguette");
    expect(getLineQty(sheet, "baguette")).toBe(0);
  });

  it("is undone by backspace", () => {
    const sheet = typeKeys(openSheet(), "12>");
    recordSale(sheet, "baguette");
    sheet.draft.moveCursor("baguette");
    expect(getLineQty(typeKeys(sheet, "<"), "baguette")).toBe(12);
  });
});

describe("a delivery during the count", () => {
  it("marks only its own line", () => {
    const sheet = deliverBaguettes(typeKeys(openSheet(), "1>2>3"), 20);
    expect([...sheet.pendingIds]).toEqual(["baguette"]);
  });

  it("does not mark a line that is counted afterwards", () => {
    const sheet = typeKeys(deliverBaguettes(openSheet(), 20), "25");
    expect(getMovedQty(sheet, "baguette")).toBe(0);
  });

  it("marks a figure that was half typed", () => {
    const sheet = typeKeys(deliverBaguettes(typeKeys(openSheet(), "1"), 20), "2");
    expect(getMovedQty(sheet, "baguette")).toBe(20);
  });

  it("is cleared by a recount", () => {
    const sheet = typeKeys(deliverBaguettes(typeKeys(openSheet(), "1>2>3"), 20), ">21");
    expect(advanceCursor(sheet)).toBe("finished");
  });
});

describe("checking a colleague's count", () => {
  const referenceQuantities = new Map([["baguette", 15]]);

  it("offers the colleague's figure without counting it", () => {
    const sheet = openSheet({ referenceQuantities });
    expect(getQtyToConfirm(sheet)).toBe(15);
    expect(sheet.countedIds.size).toBe(0);
  });

  it("does not offer to overwrite a correction", () => {
    const sheet = typeKeys(openSheet({ referenceQuantities }), "13>");
    sheet.draft.moveCursor("baguette");
    expect(getQtyToConfirm(sheet)).toBeNull();
  });
});

describe("a digit", () => {
  it("writes only its own line to storage", () => {
    const storage = createStorage();
    const sheet = typeKeys(openSheet({}, storage), "1>");
    const setItem = vi.spyOn(storage, "setItem");
    typeKeys(sheet, "2");
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(["draft.loaf"]);
  });

  it("updates the progress before it notifies", () => {
    const sheet = typeKeys(openSheet(), "1>");
    const listener = vi.fn(() => sheet.countedIds.size);
    sheet.draft.subscribeToCursorLine(listener);
    typeKeys(sheet, "2");
    expect(listener).toHaveLastReturnedWith(2);
  });

  it("notifies no other line", () => {
    const sheet = typeKeys(openSheet(), "1>");
    const listener = vi.fn();
    sheet.draft.subscribeToLine("baguette", listener);
    typeKeys(sheet, "2");
    expect(listener).not.toHaveBeenCalled();
  });
});
