import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  "button, a, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

function listSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) =>
          control.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
        )
        .map((control) => ({
          name: control.ariaLabel ?? control.textContent,
          box: control.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.width > 0 && Math.round(Math.min(box.width, box.height)) < minSize)
        .map(({ name, box }) => `"${name}" is ${box.width} x ${box.height} px`),
    MIN_TARGET_SIZE,
  );
}

export async function expectAccessible(page: Page) {
  expect
    .soft([...(await listSeriousViolations(page)), ...(await listSmallControls(page))], page.url())
    .toEqual([]);
}
