import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { forEachColorScheme } from "./colorSchemes";

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// Concerns a desktop keyboard's Tab order; a phone's screen reader scrolls any ScrollView.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];
const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "menuitem",
  "radio",
  "switch",
  "tab",
];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
  "input",
  "textarea",
].join();

/** Fails the test, without stopping it, on an axe violation or a small touch target. */
export async function auditAccessibility(
  page: Page,
  name: string,
): Promise<void> {
  await forEachColorScheme(page, async (colorScheme) => {
    // Legacy mode skips the extra page that axe opens to merge the results of iframes.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    // Only colours differ between the schemes, so the other rules run once.
    if (colorScheme === "light") axe.withRules("color-contrast");
    else axe.withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES);
    expect
      .soft(
        await listViolations(axe),
        `axe violations in ${name}, ${colorScheme}`,
      )
      .toEqual([]);
  });

  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(describeSmallTargets, MIN_TARGET_SIZE);
  expect
    .soft(smallTargets, `targets under ${MIN_TARGET_SIZE} points in ${name}`)
    .toEqual([]);
}

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Runs in the page. */
function describeSmallTargets(
  controls: HTMLElement[],
  minSize: number,
): string[] {
  return controls
    .filter((control) => !control.closest("[aria-hidden=true]"))
    .filter(
      (control) =>
        Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
    );
}
