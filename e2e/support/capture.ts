import { type Page, test } from "@playwright/test";

import { auditAccessibility } from "./accessibility";
import { saveScreenshots, type ScreenshotOptions } from "./screenshots";

/**
 * Records the current state of `page` as `name`: `npm run screenshots` saves pictures
 * of it, and `npm test` audits its accessibility.
 */
export async function capture(
  page: Page,
  name: string,
  options: ScreenshotOptions = {},
): Promise<void> {
  if (test.info().project.name === "screenshots") {
    await saveScreenshots(page, name, options);
  } else {
    await auditAccessibility(page, name);
  }
}
