import path from "node:path";

import { type Page, test } from "@playwright/test";

import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";
import { forEachColorScheme } from "./colorSchemes";
import { VIEWPORTS } from "./viewports";
import { waitForStableDom } from "./waitForStableDom";

export interface ScreenshotOptions {
  /** Adds pictures at tablet width. */
  hasTabletVariant?: boolean;
  /** Adds pictures with 200% text. */
  hasLargeTextVariant?: boolean;
}

/** Writes `screenshots/<scenario file>/<name>.<variant>.<colour scheme>.png`. */
export async function saveScreenshots(
  page: Page,
  name: string,
  { hasTabletVariant, hasLargeTextVariant }: ScreenshotOptions,
): Promise<void> {
  await saveVariant(page, `${name}.phone`);
  if (hasLargeTextVariant) {
    const restoreHandle = await page.evaluateHandle(enlargeText);
    await saveVariant(page, `${name}.large-text`);
    await restoreHandle.evaluate((restoreText) => restoreText());
  }
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await saveVariant(page, `${name}.small`);
  if (hasTabletVariant) {
    await page.setViewportSize(VIEWPORTS.tablet);
    await saveVariant(page, `${name}.tablet`);
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await waitForStableDom(page);
}

async function saveVariant(page: Page, fileStem: string): Promise<void> {
  const feature = path.parse(test.info().file).name;
  const outputDirectory = path.join(REPOSITORY_ROOT, "screenshots", feature);
  await forEachColorScheme(page, (colorScheme) =>
    page.screenshot({
      path: path.join(outputDirectory, `${fileStem}.${colorScheme}.png`),
    }),
  );
}

/**
 * Runs in the page. Emulates the phone's text size setting, which react-native-web lacks,
 * and returns a function that undoes it. Animations override styles without changing the
 * attributes that React owns.
 */
function enlargeText(): () => void {
  function buildKeyframe(element: Element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    // Mirrors `getMaxFontScale` and the tab bar's limit, which the DOM does not show.
    const maxScale = element.closest("[role=tab]") ? 1.3 : 2;
    const scale = Math.max(1, Math.min(40 / parseFloat(fontSize), maxScale));
    const scaleLength = (length: string) =>
      length.endsWith("px") ? `${parseFloat(length) * scale}px` : length;
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  }
  // react-native-web sets `dir` on every Text and TextInput.
  const elements = [
    ...document.querySelectorAll("[dir=auto], [dir=auto] span"),
  ];
  // All sizes are read first, because nested text inherits the enlarged size.
  const keyframes = elements.map(buildKeyframe);
  const animations = elements.map((element, index) =>
    element.animate(keyframes[index], { fill: "forwards" }),
  );
  return () => animations.forEach((animation) => animation.cancel());
}
