import type { Page } from "@playwright/test";

import { clickButton, fillField, getVisibleText } from "./controls";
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

/** Reads the code on the open team's screen. */
export function readInviteCode(page: Page): Promise<string> {
  return getVisibleText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
}

export async function joinTeam(page: Page, inviteCode: string): Promise<void> {
  await openAccountRow(page, "Teams");
  await clickButton(page, "Join a team");
  await fillField(page, "Invite code", inviteCode);
  await clickButton(page, "Join team");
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
