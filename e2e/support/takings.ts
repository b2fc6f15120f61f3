import { expect, type Page } from "@playwright/test";
import { pressButton } from "./controls";

type Takings = {
  amount: number;
  method?: "Cash" | "Orange Money" | "MTN Money";
  reference?: string;
};

/** Fills in the takings form that is open, and presses its save button. */
export async function fillTakings(page: Page, { amount, method, reference }: Takings) {
  const form = page.getByTestId("takings-form");
  if (method) await form.getByRole("radio", { name: method }).click();
  await form.getByRole("textbox", { name: "Amount" }).fill(String(amount));
  if (reference) await form.getByRole("textbox", { name: "Reference" }).fill(reference);
  await pressButton(form, "Save takings");
}

/** Records takings from any of the seller's tabs, and waits for the form to close. */
export async function recordTakings(page: Page, takings: Takings) {
  await pressButton(page, "Record takings");
  await fillTakings(page, takings);
  await expect(page.getByTestId("takings-form")).toBeHidden();
}
