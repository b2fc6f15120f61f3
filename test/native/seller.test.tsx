// The testing library mocks expo-linking, so it must be imported before expo-router.
import { act, fireEvent, screen } from "expo-router/testing-library";
import { printAsync, printToFileAsync } from "expo-print";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";

import { createId } from "@/utils/createId";

import { LOGINS } from "../../dev/demo/logins";
import { createStandIn } from "../../dev/stand-in/client";
import { handleRequest } from "../../dev/stand-in/handle-request";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///slip.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Signs Aïcha in to a session in which she holds 40 of one product. */
async function renderSession({ isEnded = false, businessName = "Carrefour" } = {}) {
  const standIn = createStandIn();
  const { shop } = standIn;
  shop.settings.businessName = businessName;
  await renderApp({ standIn });
  const { username, pin } = LOGINS.aicha;
  const { token } = shop.issueToken(shop.verifyPin(username, pin));
  const sessionId = createId();

  async function sendCount(route, id) {
    const now = shop.getTime();
    const counts = [{ productId: shop.listProducts("bakery")[0].id, qty: 40 }];
    const body = { id, counts, pin, deviceId: "test", seq: 1, recordedAt: now, sentAt: now };
    handleRequest(shop, token, route, { params: { id: sessionId }, body });
    await advanceTime();
  }

  await sendCount("openSession", sessionId);
  if (isEnded) await sendCount("endSession", createId());
  await signIn(LOGINS.aicha);
  await advanceTime();
  return { ...standIn, sessionId };
}

async function openSlipDialog(businessName?: string) {
  const { sessionId } = await renderSession({ isEnded: true, businessName });
  act(() => router.push(`/seller/session/${sessionId}`));
  await advanceTime();
  await pressButton("Print or share the slip");
}

async function typeTakings(amount: string) {
  await pressButton("Record takings");
  fireEvent.changeText(screen.getByLabelText("Amount"), amount);
  await advanceTime();
}

it("shares the slip as a PDF file", async () => {
  await openSlipDialog();
  await pressButton("Share");
  expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain("Handover slip");
  expect(shareAsync).toHaveBeenCalledWith("file:///slip.pdf", expect.anything());
});

it("prints markup in a name as text", async () => {
  await openSlipDialog("<b>Chez Pauline</b>");
  await pressButton("Print");
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toContain("&#60;b&#62;Chez Pauline");
});

it("records takings once after a double tap", async () => {
  const { shop } = await renderSession();
  await typeTakings("500");
  const saveButton = screen.getByRole("button", { name: "Save takings" });
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();
  expect(shop.timelines.bakery.ledger.payments).toMatchObject([{ amount: 500 }]);
});

it("does not offer to discard takings that a slow server is still receiving", async () => {
  const { switches } = await renderSession();
  await typeTakings("500");
  switches.setState({ slow: true });
  await pressButton("Save takings");
  await pressButton("Back");
  expect(screen.queryByText("Leave without saving?")).toBeNull();
  expect(screen.getByTestId("home-collected")).toHaveTextContent("500");
});
