import { expect, type Locator, type Page } from "@playwright/test";

import { clickButton } from "./controls";
import { type DeviceOptions, openTab } from "./devices";

/** A device at the UTC `time` ("08:19") on the day of `buildCase`. */
export function buildCaseDayOptions(time: string): DeviceOptions {
  return { now: new Date(`2027-01-12T${time}:00Z`), timezoneId: "UTC" };
}

/** Matches a button whose name contains `text`. */
export function getRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole("button", { name: text });
}

export async function openCase(page: Page, procedure: string): Promise<void> {
  await openTab(page, "Schedule");
  await getRow(page, procedure).click();
  await expect(getRow(page, "Case actions")).toBeVisible();
}

/** Sets the date ("2027-01-12") or time ("08:30") of the field labelled `label`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await clickButton(page, new RegExp(`^${label},`));
  const picker = page.getByTestId("date-time-picker");
  await picker.locator("input").fill(value);
  await picker.getByRole("button", { name: "Done" }).click();
}

export async function recordMilestone(
  page: Page,
  label: string,
): Promise<void> {
  await clickButton(page, new RegExp(`^${label}`));
  await expect(getRow(page, `${label}, logged at`)).toBeVisible();
}

export async function editMilestoneTime(
  page: Page,
  label: string,
  time: string,
): Promise<void> {
  await getRow(page, `Edit ${label} at`).click();
  await pickDateTime(page, "Time", time);
  await clickButton(page, "Save entry");
  await expect(page.getByRole("dialog")).toBeHidden();
}
