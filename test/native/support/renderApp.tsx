import { act, fireEvent, getMockContext, render, screen } from "expo-router/testing-library";

import { AppRoot } from "@/providers/AppRoot";
import { createId } from "@/utils/createId";

import { createStandIn } from "../../../dev/stand-in/client";
import { StandInShop } from "../../../dev/stand-in/shop";
import { resetDevice } from "./resetDevice";

export const APP_ROUTES = getMockContext("./app");

// With a cold cache, transforming the routes takes longer than a test's timeout allows.
for (const key of APP_ROUTES.keys()) APP_ROUTES(key);

/** The app caches drafts in memory by `serverId`, so each test has its own. */
export function createIsolatedStandIn() {
  return createStandIn(new StandInShop(createId()));
}

/** Runs the timers, promises and renders that are due within `milliseconds`. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the whole app, freshly installed, on the stand-in. `overrides` adds or replaces routes. */
export async function renderApp({ standIn = createIsolatedStandIn(), overrides = {} } = {}) {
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
