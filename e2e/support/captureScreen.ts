import { type Page, test } from "@playwright/test";

import { auditAccessibility } from "./accessibility";
import { saveScreenshots } from "./screenshots";

/**
 * Records the current state of `page` as `name`: `npm run screenshots` saves screenshots
 * of it, and `npm test` audits its accessibility.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (test.info().project.name === "screenshots") {
    await saveScreenshots(page, name);
  } else {
    await auditAccessibility(page, name);
  }
}
