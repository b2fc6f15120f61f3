import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import { LOGINS } from "../../dev/demo/logins";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";

async function openReceiptConfirmation() {
  const standIn = await renderApp();
  await signIn(LOGINS.clerk);
  await pressButton("New receipt");
  await pressButton(/^Bakery/);
  fireEvent.press(screen.getByTestId("count-key-7"));
  await pressButton("Review");
  return standIn;
}

async function listDraftKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(".sheet.")).sort();
}

it("lists a saved receipt in the day's movements", async () => {
  await openReceiptConfirmation();
  await pressButton("Save receipt");
  await pressButton("Done");
  expect(screen.getByText("7 Baguette")).toBeOnTheScreen();
});

it("has no stored draft while a saved receipt waits for the server's response", async () => {
  const { switches } = await openReceiptConfirmation();
  switches.setState({ slow: true });
  await pressButton("Save receipt");
  expect(await listDraftKeys()).toEqual([]);
});

it("keeps the stored draft of a receipt that the server refuses", async () => {
  const { switches } = await openReceiptConfirmation();
  const expectedKeys = await listDraftKeys();
  switches.setState({ rejecting: true });
  await pressButton("Save receipt");
  expect(expectedKeys).not.toEqual([]);
  expect(await listDraftKeys()).toEqual(expectedKeys);
});

it("returns from the confirmation to the sheet on the hardware back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openReceiptConfirmation();
  const newestListener = addEventListener.mock.lastCall[1] as () => boolean;

  act(() => void newestListener());
  await advanceTime();

  expect(screen.getByTestId("count-active-value")).toHaveTextContent("7");
});
