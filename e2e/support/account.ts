import type { Page } from "@playwright/test";

import { clickButton } from "./controls";
import { openTab } from "./devices";

export async function openAccountRow(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await openTab(page, "Account");
  await clickButton(page, name);
}

export async function openTeam(
  page: Page,
  name = "Main OR team",
): Promise<void> {
  await openAccountRow(page, /^Teams/);
  await clickButton(page, new RegExp(`^${name}`));
  await page.getByRole("heading", { name: "Members" }).waitFor();
}

/** Sets how the billing stand-in ends the next purchases. */
export async function setPurchaseResult(
  page: Page,
  result: "purchased" | "cancelled" | "failed" | "unavailable",
): Promise<void> {
  await page.evaluate(
    (value) => localStorage.setItem("scrubset.dev.purchaseResult", value),
    result,
  );
}
