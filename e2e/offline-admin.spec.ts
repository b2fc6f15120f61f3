import { getButton, openTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { stopServer } from "./support/outage";

test("a screen first opened with the server off says so, then fills by itself", async ({
  server,
  staff,
  openPhone,
}) => {
  const page = await openPhone(staff.owner);
  await stopServer(server, page);
  await openTab(page, "Users");
  await expect(page.getByRole("heading", { name: "Users" })).toBeVisible();
  await expect(page.getByText("This needs the shop server").last()).toBeVisible();

  await server.start();
  await expect(getButton(page, /Mireille/)).toBeVisible();
});
