// The testing library mocks expo-linking, so it must be imported before expo-router.
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DomainError } from "@fournil/domain";
import { printAsync, printToFileAsync } from "expo-print";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";

import { UnreachableError } from "@/services/api/apiClient";
import { signOut } from "@/stores/accountStore";

import { LOGINS } from "../../dev/demo/logins";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";
import { StandInDriver } from "./support/standInDriver";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///slip.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Signs Aïcha in to a session in which she holds 40 of one product. */
async function renderSession({ isEnded = false, businessName = "Carrefour" } = {}) {
  const standIn = await renderApp();
  standIn.shop.settings.businessName = businessName;
  const driver = new StandInDriver(standIn.shop);
  const session = await driver.openSession(
    driver.staff.aicha,
    { Baguette: 40 },
    { minutesAgo: 60 },
  );
  if (isEnded) await driver.endSession(session, { Baguette: 40 });
  await signIn(LOGINS.aicha);
  await advanceTime();
  return { ...standIn, sessionId: session.id };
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

async function typeMobileMoneyTakings() {
  await typeTakings("500");
  fireEvent.press(screen.getByRole("radio", { name: "MTN Money" }));
  fireEvent.changeText(screen.getByLabelText(/^Reference/), "77120");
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

it("lists takings that are refused after their form was closed", async () => {
  const { client } = await renderSession();
  await typeTakings("500");
  jest.spyOn(client, "sendRequest").mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    throw new DomainError("session_closed", "Session closed");
  });
  await pressButton("Save takings");
  await pressButton("Back");
  await advanceTime(2_000);
  expect(screen.getByRole("button", { name: "1 refused change" })).toBeOnTheScreen();
});

it("does not record takings that were discarded during a slow reference check", async () => {
  const { shop, switches } = await renderSession();
  await typeMobileMoneyTakings();
  switches.setState({ slow: true });
  await pressButton("Save takings");
  await pressButton("Back");
  await pressButton("Leave");
  await advanceTime(6_000);
  expect(shop.timelines.bakery.ledger.payments).toEqual([]);
});

it("records takings whose reference check fails with a 500", async () => {
  const { shop, client } = await renderSession();
  await typeMobileMoneyTakings();
  jest.spyOn(client, "sendRequest").mockRejectedValueOnce(new UnreachableError("Internal", 500));
  await pressButton("Save takings");
  expect(shop.timelines.bakery.ledger.payments).toMatchObject([{ amount: 500 }]);
});

describe("the draft takings of an unsigned change of service", () => {
  let shop;

  beforeEach(async () => {
    const standIn = await renderSession();
    const { switches } = standIn;
    shop = standIn.shop;
    act(() => switches.setState({ offline: true }));
    await pressButton("Hand over");
    await advanceTime(1_000);
    fireEvent.press(screen.getByTestId("count-key-7"));
    fireEvent.press(screen.getByTestId("count-key-next"));
    await pressButton("My takings are all in");
    await pressButton("Pass the phone to the next seller");
    await pressButton("Brice");
    fireEvent.press(screen.getByTestId("count-confirm"));
    await pressButton("Start serving, sign later");
    await typeTakings("900");
    await pressButton("Save takings");
    act(signOut);
    switches.setState({ offline: false });
    await advanceTime(2_000);
  });

  it("are shown to the incoming seller after their own sign-in", async () => {
    await signIn(LOGINS.brice);
    await advanceTime();
    expect(screen.getByTestId("draft-takings-total")).toHaveTextContent("900");
  });

  it("are hidden from a third seller of the section", async () => {
    shop.listAccounts().find(({ username }) => username === "didier").section = "bakery";
    await signIn(LOGINS.didier);
    await advanceTime();
    expect(screen.getByTestId("next-step")).toBeOnTheScreen();
    expect(screen.queryByText(/900/)).toBeNull();
  });
});
