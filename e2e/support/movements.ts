import { expect, type Page } from "@playwright/test";
import { getButton, pressButton } from "./controls";
import { getLine, typeKeys } from "./count";

type SectionName = "Bakery" | "Pastry";

export function getMovementRow(page: Page, text: string) {
  return page.getByTestId("movement-row").filter({ hasText: text, visible: true });
}

/** Opens the sheet of a new movement from the movements screen. */
export async function openMovementSheet(
  page: Page,
  type: "receipt" | "return",
  section: SectionName = "Bakery",
) {
  await pressButton(page, `New ${type}`);
  await pressButton(page.getByTestId("section-choice"), new RegExp(`^${section}`));
  await expect(page.getByTestId("count-sheet")).toBeVisible();
}

/** Enters `quantities`, by the names of unfolded products, and opens the confirmation. */
export async function fillMovementSheet(page: Page, quantities: Record<string, number>) {
  for (const [name, qty] of Object.entries(quantities)) {
    await getLine(page, name).click();
    await typeKeys(page, String(qty));
  }
  await getButton(page, "Review").first().click();
}

/** Records a receipt from the movements screen, and stops on its result. */
export async function recordReceipt(
  page: Page,
  quantities: Record<string, number>,
  section?: SectionName,
) {
  await openMovementSheet(page, "receipt", section);
  await fillMovementSheet(page, quantities);
  await pressButton(page, "Save receipt");
  await expect(page.getByRole("heading", { name: "Receipt saved" })).toBeVisible();
}
