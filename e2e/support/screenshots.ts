import path from "node:path";

import { type Page, test, type ViewportSize } from "@playwright/test";

import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";
import { forEachColorScheme } from "./colorSchemes";
import { VIEWPORTS } from "./viewports";
import { waitForStableDom } from "./waitForStableDom";

/**
 * Writes `screenshots/<scenario file>/<name>.<variant>.<colour scheme>.png`. The 200% text
 * and tablet variants differ only in layout, so they are taken in one scheme.
 */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const scenarioName = path.parse(test.info().file).name;
  const outputDirectory = path.join(
    REPOSITORY_ROOT,
    "screenshots",
    scenarioName,
  );
  const saveScreenshot = (variant: string, colorScheme = "dark") =>
    page.screenshot({
      animations: "disabled",
      path: path.join(outputDirectory, `${name}.${variant}.${colorScheme}.png`),
    });

  await forEachColorScheme(page, (scheme) => saveScreenshot("phone", scheme));

  const restoreHandle = await page.evaluateHandle(enlargeText);
  await waitForStableDom(page);
  await saveScreenshot("large-text");
  await restoreHandle.evaluate((restoreText) => restoreText());

  await resizeViewport(page, VIEWPORTS.smallPhone);
  await forEachColorScheme(page, (scheme) => saveScreenshot("small", scheme));

  await resizeViewport(page, VIEWPORTS.tablet);
  await saveScreenshot("tablet");

  await resizeViewport(page, VIEWPORTS.phone);
}

async function resizeViewport(page: Page, size: ViewportSize): Promise<void> {
  await page.setViewportSize(size);
  await waitForStableDom(page);
}

/**
 * Runs in the page. Emulates the phone's text size setting, which react-native-web lacks,
 * and returns a function that undoes it. Animations override styles without changing the
 * attributes that React owns.
 */
function enlargeText(): () => void {
  function buildKeyframe(element: Element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    // Mirrors `getMaxFontScale` and the limit of the tab bar and the calendar, which the DOM does not show.
    const maxScale = element.closest(
      "[role=tab], [role=radio][aria-label*='day, ']",
    )
      ? 1.3
      : 2;
    const scale = Math.max(1, Math.min(40 / parseFloat(fontSize), maxScale));
    const scaleLength = (length: string) =>
      length.endsWith("px") ? `${parseFloat(length) * scale}px` : length;
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  }
  // react-native-web sets `dir` on every Text and TextInput. Icons keep their size.
  const elements = [
    ...document.querySelectorAll("[dir=auto], [dir=auto] span"),
  ].filter((element) => getComputedStyle(element).fontFamily !== "Lucide");
  // All sizes are read first, because nested text inherits the enlarged size.
  const keyframes = elements.map(buildKeyframe);
  const animations = elements.map((element, index) =>
    element.animate(keyframes[index], { fill: "forwards" }),
  );
  return () => animations.forEach((animation) => animation.cancel());
}
