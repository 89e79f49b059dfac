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
    const restoreHandle = await page.evaluateHandle(scaleText, 2);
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
function scaleText(scale: number): () => void {
  const scaleLength = (length: string) =>
    length.endsWith("px") ? `${parseFloat(length) * scale}px` : length;
  // react-native-web sets `dir` on every Text and TextInput.
  const animations = [
    ...document.querySelectorAll("[dir=auto], [dir=auto] span"),
  ]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = {
        fontSize: scaleLength(fontSize),
        lineHeight: scaleLength(lineHeight),
      };
      return { element, keyframe };
    })
    .map(({ element, keyframe }) =>
      element.animate(keyframe, { fill: "forwards" }),
    );
  return () => animations.forEach((animation) => animation.cancel());
}
