import { LIMITS, type QuantityLine } from "@fournil/domain";
import { useLayoutEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { ExpressionKey } from "@/services/count/expression";
import { getQtyToConfirm, listQuantityLines, type Sheet } from "@/services/count/sheet";
import {
  advanceCursor,
  finishSheet,
  pressKey,
  setCursorQty,
  type SheetOutcome,
} from "@/services/count/sheetActions";

export interface SheetCommandOptions {
  /** When set, finishing requires a quantity above 0, and shows this text otherwise. */
  emptyError?: string;
  onFinish: (lines: QuantityLine[]) => void;
}

export interface SheetCommands {
  pressKey: (key: ExpressionKey) => void;
  /** Replaces the figure of the cursor's line and moves on. A null `qty` blanks the line. */
  submitQty: (qty: number | null) => void;
  /** Also confirms the colleague's figure, when the line shows one. */
  pressNext: () => void;
  finishSheet: () => void;
}

/** What the keypad and a hardware keyboard do. The result changes only with `sheet`. */
export function useSheetCommands(sheet: Sheet, options: SheetCommandOptions): SheetCommands {
  const { emptyError, onFinish } = options;
  const { t } = useTranslation("count");
  const { formatQuantity } = useFormat();
  const onFinishRef = useRef(onFinish);
  useLayoutEffect(() => {
    onFinishRef.current = onFinish;
  });

  return useMemo(() => {
    function submitLines(): void {
      const lines = listQuantityLines(sheet);
      if (emptyError && lines.every(({ qty }) => qty === 0)) showToast(emptyError, "info");
      else onFinishRef.current(lines);
    }

    function handleOutcome(outcome: SheetOutcome): void {
      if (outcome === "finished") submitLines();
      if (outcome === "invalid") showToast(t("sheet.invalidLine"), "info");
      if (outcome === "incomplete") {
        showToast(t("sheet.pendingLines", { count: sheet.pendingIds.size }), "info");
      }
    }

    return {
      pressKey(key) {
        if (pressKey(sheet, key)) return;
        showToast(t("sheet.tooLarge", { limit: formatQuantity(LIMITS.quantity) }), "info");
      },
      submitQty(qty) {
        setCursorQty(sheet, qty);
        handleOutcome(advanceCursor(sheet));
      },
      pressNext() {
        const qty = getQtyToConfirm(sheet);
        if (qty !== null) setCursorQty(sheet, qty);
        handleOutcome(advanceCursor(sheet));
      },
      finishSheet: () => handleOutcome(finishSheet(sheet)),
    };
  }, [emptyError, formatQuantity, sheet, t]);
}
