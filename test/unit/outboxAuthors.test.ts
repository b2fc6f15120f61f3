import { expect } from "vitest";

import { LOGINS } from "../../dev/demo/logins";
import { it, listBatches, reconnectPhone } from "./support/outboxFixture";
import { buildOpening, buildReceipt } from "./support/writes";

async function enqueueAsClerkAndSignOut(phone, buildLines) {
  const clerk = await phone.signIn(LOGINS.clerk);
  await phone.enqueue(buildReceipt(buildLines(10)));
  await phone.signOut();
  return clerk;
}

it("sends an entry as its author after another sign-in and a restart", async ({
  phone,
  shop,
  buildLines,
}) => {
  const clerk = await enqueueAsClerkAndSignOut(phone, buildLines);
  await phone.signIn(LOGINS.owner);
  await phone.start();
  await reconnectPhone(phone);
  expect(listBatches(shop)).toMatchObject([{ createdBy: clerk.user.id }]);
});

it("revokes only the signed-out token once it has drained", async ({ phone, shop, buildLines }) => {
  await enqueueAsClerkAndSignOut(phone, buildLines);
  const seller = await phone.signIn(LOGINS.aicha);
  await reconnectPhone(phone);
  expect([...shop.accountsByToken.keys()]).toEqual([seller.token]);
});

it("keeps tokens out of the unencrypted storage", async ({ phone, buildLines }) => {
  const { token } = await enqueueAsClerkAndSignOut(phone, buildLines);
  expect([...phone.storage.values.values()].join()).not.toContain(token);
});

it("does not let an expired token block another author", async ({ phone, shop, buildLines }) => {
  const { token } = await enqueueAsClerkAndSignOut(phone, buildLines);
  shop.accountsByToken.delete(token);
  await phone.signIn(LOGINS.aicha);
  await phone.enqueue(buildOpening());
  await reconnectPhone(phone);
  expect(phone.listStatuses()).toEqual(["pending", "accepted"]);
});

it("sends an entry with an expired token at its author's next sign-in", async ({
  phone,
  shop,
  buildLines,
}) => {
  const { token } = await enqueueAsClerkAndSignOut(phone, buildLines);
  shop.accountsByToken.delete(token);
  await reconnectPhone(phone);
  await phone.signIn(LOGINS.clerk);
  await phone.outbox.drain();
  expect(phone.listStatuses()).toEqual(["accepted"]);
});
