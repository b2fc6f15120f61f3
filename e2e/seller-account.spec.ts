import { expectAccessible } from "./support/accessibility";
import { openTab, pressButton } from "./support/controls";
import { expect, signIn, test } from "./support/fixtures";

test("a seller changes their PIN and the language", async ({ shop, staff, openPhone }) => {
  const page = await openPhone(staff.aicha);
  await openTab(page, "Profile");
  const changeButton = page.getByRole("button", { name: "Change my PIN" });
  await expect(changeButton).toBeVisible();
  await expectAccessible(page);

  await changeButton.click();
  const saveButton = page.getByRole("button", { name: "Save" });
  await page.getByLabel("Current PIN").fill("0000");
  await page.getByLabel("New PIN", { exact: true }).fill("86420");
  await page.getByLabel("New PIN again").fill("86421");
  await saveButton.click();
  await expect(page.getByText("The two PINs are not the same.")).toBeVisible();
  await page.getByLabel("New PIN again").fill("86420");
  await saveButton.click();
  await expect(page.getByText("Wrong PIN.")).toBeVisible();
  await page.getByLabel("Current PIN").fill(staff.aicha.pin);
  await saveButton.click();
  await expect(page.getByText("Your PIN is changed")).toBeVisible();
  await expect(shop.signIn({ ...staff.aicha, pin: "86420" })).resolves.toHaveProperty("token");

  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("button", { name: "Se déconnecter" })).toBeVisible();
});

test("the next user of a phone finds nothing of the last one", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.aicha, { Baguette: 60 });
  await shop.recordPayment(session, 4_325);
  const page = await openPhone(staff.aicha);
  await openTab(page, "Takings");
  await expect(page.getByTestId("takings-total")).toContainText("4,325");
  await openTab(page, "Profile");
  await pressButton(page, "Sign out");

  await signIn(page, staff.brice);
  await expect(page.getByRole("heading", { name: "Hello, Brice" })).toBeVisible();
  await openTab(page, "Takings");
  await expect(page.getByText("You are not on duty")).toBeVisible();
  await expect(page.locator("body")).not.toContainText("4,325");

  await page.goto(`/app/seller/session/${session.id}`);
  await expect(page.getByText("Your account is not allowed to do this.")).toBeVisible();
});

test("another role's address leads a seller home and requests none of its data", async ({
  shop,
  staff,
  openPhone,
}) => {
  const session = await shop.openSession(staff.brice, { Baguette: 60 });
  const page = await openPhone(staff.aicha);
  const apiPaths = new Set<string>();
  page.on("request", (request) => {
    if (request.resourceType() === "xhr") apiPaths.add(new URL(request.url()).pathname);
  });

  for (const path of ["admin", "admin/users", `admin/session/${session.id}`, "clerk"]) {
    await page.goto(`/app/${path}`);
    await expect(page.getByTestId("next-step")).toBeVisible();
    await expect(page).toHaveURL(/\/app\/seller(\?|$)/);
  }

  const sellerPaths = ["/status", "/shop", "/products", "/ledger", "/sessions"];
  expect(apiPaths).toEqual(new Set(sellerPaths));
});
