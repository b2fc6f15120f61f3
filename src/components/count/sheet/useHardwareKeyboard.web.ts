import { useEffect, useRef, type RefObject } from "react";

import { DIGITS, type ExpressionKey } from "@/services/count/expression";

import type { SheetCommands } from "./useSheetCommands";

const EXPRESSION_KEYS = new Map<string, ExpressionKey>([
  ...DIGITS.map((digit) => [digit, digit] as const),
  ["*", "*"],
  ["x", "*"],
  ["X", "*"],
  ["+", "+"],
  ["Backspace", "backspace"],
]);

function isForSheet(event: KeyboardEvent, container: HTMLElement | null): boolean {
  if (event.ctrlKey || event.metaKey || event.altKey) return false;
  if (!container || container.closest("[aria-hidden=true]")) return false;
  const isInField = event.target instanceof Element && event.target.matches("input, select");
  return !isInField && !document.querySelector("[aria-modal=true]");
}

/** Sends a computer's digits, operators, Backspace and Enter to the sheet while it is in front. */
export function useHardwareKeyboard(
  containerRef: RefObject<HTMLElement | null>,
  commands: SheetCommands,
): void {
  // Enter means Next, except on a control that the user has reached with Tab.
  const isTabbingRef = useRef(false);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!isForSheet(event, containerRef.current)) return;
      if (event.key === "Tab") isTabbingRef.current = true;
      const key = EXPRESSION_KEYS.get(event.key);
      if (!key && (event.key !== "Enter" || isTabbingRef.current)) return;

      event.preventDefault();
      event.stopPropagation();
      isTabbingRef.current = false;
      if (key) commands.pressKey(key);
      else if (!event.repeat) commands.pressNext();
    }

    function handlePointerDown(): void {
      isTabbingRef.current = false;
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener("keydown", handleKeyDown, options);
    window.addEventListener("pointerdown", handlePointerDown, options);
    return () => controller.abort();
  }, [commands, containerRef]);
}
