import type { Page } from "@playwright/test";

import { waitForStableDom } from "./waitForStableDom";

/** Calls `action` in each colour scheme, ending in the default one, dark. */
export async function forEachColorScheme(
  page: Page,
  action: (colorScheme: "light" | "dark") => Promise<unknown>,
): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    await action(colorScheme);
  }
}
