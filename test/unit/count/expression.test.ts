import { describe, expect, it } from "vitest";
import { applyKey, evaluateExpression, formatExpression } from "@/services/count/expression";

describe("evaluateExpression", () => {
  it.each([
    ["4*30+7", 127],
    ["7+4*30", 127],
    ["2*3*4", 24],
    ["4*", 4],
    ["4*30+", 120],
    ["0", 0],
  ])("evaluates %s as %i", (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });
});

describe("applyKey", () => {
  it("ignores an operator before the first digit", () => {
    expect(applyKey("", "*")).toBe("");
  });

  it("replaces a trailing operator", () => {
    expect(applyKey("4+", "*")).toBe("4*");
  });

  it("drops an operand's leading zero", () => {
    expect(applyKey("10+0", "5")).toBe("10+5");
  });

  it("accepts the largest quantity", () => {
    expect(applyKey("10000", "0")).toBe("100000");
  });

  it("rejects a result above the largest quantity", () => {
    expect(applyKey("400*30", "0")).toBeNull();
  });
});

it("formats an expression with spaced operators", () => {
  expect(formatExpression("4*30+7")).toBe("4 × 30 + 7");
});
