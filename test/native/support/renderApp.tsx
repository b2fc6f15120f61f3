import { act, fireEvent, getMockContext, render, screen } from "expo-router/testing-library";

import { AppRoot } from "@/providers/AppRoot";

import { createStandIn } from "../../../dev/stand-in/client";
import { resetDevice } from "./resetDevice";

/** Runs the timers, promises and renders that are due within `milliseconds`. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the whole app, freshly installed, on the stand-in. `overrides` adds or replaces routes. */
export async function renderApp({ standIn = createStandIn(), overrides = {} } = {}) {
  jest.useFakeTimers();
  await resetDevice();
  const routes = getMockContext({ appDir: "./app", overrides });
  render(<AppRoot client={standIn.client} addressSource={standIn.addressSource} routes={routes} />);
  await advanceTime();
  return standIn;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

export async function signIn({ username, pin }) {
  fireEvent.changeText(screen.getByLabelText("Username"), username);
  fireEvent.changeText(screen.getByLabelText("PIN"), pin);
  await pressButton("Sign in");
}
