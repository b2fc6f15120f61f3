import type { Product } from "@fournil/domain";
import type { TFunction } from "i18next";

import type { Formatters } from "@/hooks/useFormat";
import { formatExpression, hasOperator } from "@/services/count/expression";
import { getLineNote, getMovedQty, type LineNote, type Sheet } from "@/services/count/sheet";
import { joinDetails } from "@/utils/joinDetails";

/** `t` and `format` are passed down, so that mounting a row subscribes to neither. */
export interface LineProps {
  sheet: Sheet;
  product: Product;
  format: Formatters;
  t: TFunction<"count">;
}

export type LineFlag = LineNote["severity"] | "recount";

export function getLineFlag({ sheet, product }: LineProps): LineFlag | null {
  if (getMovedQty(sheet, product.id) !== 0) return "recount";
  return getLineNote(sheet, product)?.severity ?? null;
}

function getNoteText({ sheet, product, t }: LineProps): string | undefined {
  const movedQty = getMovedQty(sheet, product.id);
  if (movedQty > 0) return t("line.recountDelivered", { count: movedQty });
  if (movedQty < 0) return t("line.recountReturned", { count: -movedQty });
  return getLineNote(sheet, product)?.text;
}

/** The text under a product's name, such as "150 FCFA · 4 × 30 + 7". */
export function getLineCaption(line: LineProps): string {
  const { sheet, product, format, t } = line;
  const entry = sheet.draft.getEntry(product.id);
  return joinDetails(
    format.formatMoney(product.unitPrice),
    getNoteText(line),
    entry && hasOperator(entry.expression) && formatExpression(entry.expression),
    entry && entry.soldQty > 0 && t("line.soldSince", { count: entry.soldQty }),
  );
}
