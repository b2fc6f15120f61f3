import type { Page } from "@playwright/test";
import { getVisibleElement } from "./controls";

export function getStockRow(page: Page, productName: string) {
  return getVisibleElement(page, "stock-row").filter({ hasText: productName });
}

export function getStockQuantity(page: Page, productName: string) {
  return getStockRow(page, productName).getByTestId("stock-quantity");
}
