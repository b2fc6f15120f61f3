// The testing library mocks expo-linking, so it must be imported before expo-router.
import { act, screen } from "expo-router/testing-library";
import { router } from "expo-router";

import { LOGINS } from "../../dev/demo/logins";
import { advanceTime, pressButton, renderApp, signIn } from "./support/renderApp";

async function openHome(login) {
  await renderApp();
  await signIn(login);
  await advanceTime(1_000);
  await advanceTime(1_000);
}

it("mounts the opening sheet in advance, hidden from screen readers", async () => {
  await openHome(LOGINS.aicha);
  expect(screen.getByTestId("count-sheet", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByTestId("count-sheet")).toBeNull();
});

it("closes the sheet on a back action and keeps its draft", async () => {
  await openHome(LOGINS.brice);
  await pressButton("Open session");
  await pressButton("4");
  await pressButton("2");

  act(() => router.back());
  await advanceTime();
  expect(screen.queryByTestId("count-sheet")).toBeNull();

  await pressButton("Open session");
  await advanceTime(1_000);
  expect(screen.getByTestId("count-active-value")).toHaveTextContent("42");
});
