import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { LOGINS } from "../../dev/demo/logins";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";

async function openReceiptConfirmation() {
  await renderApp();
  await signIn(LOGINS.clerk);
  await pressButton("New receipt");
  await pressButton(/^Bakery/);
  fireEvent.press(screen.getByTestId("count-key-7"));
  await pressButton("Review");
}

it("lists a saved receipt in the day's movements", async () => {
  await openReceiptConfirmation();
  await pressButton("Save receipt");
  await pressButton("Done");
  expect(screen.getByText("7 Baguette")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  it("returns from the confirmation to the sheet on the hardware back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await openReceiptConfirmation();
    const newestListener = addEventListener.mock.lastCall[1] as () => boolean;

    act(() => void newestListener());
    await advanceTime();

    expect(screen.getByTestId("count-active-value")).toHaveTextContent("7");
  });
}
