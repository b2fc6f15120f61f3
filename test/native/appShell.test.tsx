// The testing library mocks expo-linking, so it must be imported before expo-router.
import { act, fireEvent, screen } from "expo-router/testing-library";
import { router } from "expo-router";

import { Button, Dialog, DiscardGuard, Text } from "@/components/ui";
import { signOut, switchAccount, useProducts, useQueueWrite } from "@/hooks/api";
import { IDLE_TIMEOUT_MS } from "@/stores/idleStore";

import { LOGINS } from "../../dev/demo/logins";
import { createStandIn } from "../../dev/stand-in/client";
import { buildReceipt } from "../unit/support/writes";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";

async function openTestScreen(login, TestScreen) {
  const standIn = await renderApp({
    overrides: { [`(${login.role})/${login.role}/test`]: TestScreen },
  });
  await signIn(login);
  act(() => router.push(`/${login.role}/test`));
  await advanceTime();
  return standIn;
}

it("finds the server at first start, and Connect leads to Sign-in", async () => {
  const standIn = createStandIn();
  standIn.addressSource.presetAddress = null;
  await renderApp({ standIn });
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue("stand-in.invalid");
  await pressButton("Connect");
  expect(screen.getByLabelText("Username")).toBeOnTheScreen();
});

it.each([
  ["Shelf", LOGINS.aicha],
  ["Movements", LOGINS.clerk],
  ["Dashboard", LOGINS.owner],
])("opens the %s tab for its role", async (tabName, login) => {
  await renderApp();
  await signIn(login);
  expect(screen.getByRole("tab", { name: tabName })).toBeSelected();
  expect(screen.queryByText("This screen ran into a problem")).toBeNull();
});

it("drops the previous seller's screens when the account is switched", async () => {
  const { shop } = await openTestScreen(LOGINS.aicha, () => (
    <>
      <Text>Private result</Text>
      <DiscardGuard dirty />
    </>
  ));
  act(() => switchAccount(shop.issueToken(shop.verifyPin("brice", LOGINS.brice.pin))));
  await advanceTime();
  expect(screen.queryByText("Private result", { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole("tab", { name: "Shelf" })).toBeSelected();
  expect(router.canGoBack()).toBe(false);
});

it("navigates home from the error boundary", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await openTestScreen(LOGINS.clerk, () => {
    throw new Error("Render failed");
  });
  await pressButton("Go to the home screen");
  consoleError.mockRestore();
  expect(screen.getByRole("tab", { name: "Movements" })).toBeSelected();
});

it("hides an open dialog behind the idle lock", async () => {
  await openTestScreen(LOGINS.owner, () => <Dialog visible title="Ruling" onClose={() => {}} />);
  await advanceTime(IDLE_TIMEOUT_MS);
  expect(screen.queryByText("Ruling")).toBeNull();

  fireEvent.changeText(screen.getByLabelText("PIN"), LOGINS.owner.pin);
  await pressButton("Unlock");
  expect(screen.getByText("Ruling")).toBeOnTheScreen();
});

describe("a receipt saved offline", () => {
  let standIn;

  function ReceiptScreen() {
    const queueWrite = useQueueWrite();
    const lines = [{ productId: useProducts().products[0].id, qty: 40 }];
    return (
      <Button
        label="Save"
        onPress={() => queueWrite({ write: buildReceipt(lines), section: "bakery" })}
      />
    );
  }

  beforeEach(async () => {
    standIn = await openTestScreen(LOGINS.clerk, ReceiptScreen);
    act(() => standIn.switches.setState({ offline: true }));
    await pressButton("Save");
  });

  it("is listed without its figures after sign-out", async () => {
    act(signOut);
    await pressButton("Offline · 1 pending change");
    expect(screen.getByText(/Samuel/)).toBeOnTheScreen();
    expect(screen.queryByText(/40/)).toBeNull();
  });

  it("is listed with the server's reason, and can be retried", async () => {
    standIn.switches.setState({ offline: false, rejecting: true });
    await advanceTime(2_000);
    await pressButton("1 refused change");
    expect(screen.getByText("Session closed")).toBeOnTheScreen();

    standIn.switches.setState({ rejecting: false });
    await pressButton("Retry");
    expect(screen.getByText("Nothing is waiting")).toBeOnTheScreen();
  });

  it("is sent after a day only once its author confirms when it happened", async () => {
    const listBatches = () => standIn.shop.timelines.bakery.ledger.movementBatches;
    jest.setSystemTime(Date.now() + 25 * 3_600_000);
    standIn.switches.setState({ offline: false });
    await advanceTime(2_000);
    expect(screen.getByText("When did this happen?")).toBeOnTheScreen();
    expect(listBatches()).toHaveLength(0);

    await pressButton("Confirm");
    expect(listBatches()).toHaveLength(1);
  });
});
