import type { Page } from "@playwright/test";

/** Returns the function that reads and resets the number of taps and key presses on `page`. */
export async function createTouchCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { touchCount: 0 };
    for (const type of ["pointerdown", "keydown"]) {
      addEventListener(type, () => state.touchCount++, { capture: true });
    }
    return state;
  });
  return () =>
    counter.evaluate((state) => {
      const { touchCount } = state;
      state.touchCount = 0;
      return touchCount;
    });
}
