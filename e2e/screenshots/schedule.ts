import { capture } from "../support/capture";
import { getRow } from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton, fillField } from "../support/controls";
import { openTab } from "../support/devices";

test("calendar", async ({ page }) => {
  await getRow(page, "Up next").waitFor();
  await capture(page, "up-next", { hasLargeTextVariant: true });
  await openTab(page, "Schedule");
  await capture(page, "day", {
    hasLargeTextVariant: true,
    hasTabletVariant: true,
  });
  await page.getByRole("radio", { name: "January 13" }).click();
  await capture(page, "day-empty");
  await page.getByRole("radio", { name: "January 14" }).click();
  await getRow(page, "Robotic").scrollIntoViewIfNeeded();
  await capture(page, "day-long-text");
});

test("editor", async ({ page }) => {
  await openTab(page, "Schedule");
  await getRow(page, "hernia").waitFor();
  await clickButton(page, "New case");
  await capture(page, "editor-new", { hasLargeTextVariant: true });
  await fillField(page, "Duration in minutes", "2");
  await clickButton(page, "Save");
  await capture(page, "editor-errors");

  await getRow(page, "Link a card").click();
  await capture(page, "editor-card-picker");
  await getRow(page, "cholecystectomy").click();
  await clickButton(page, "OR 3");
  await getRow(page, "Your median").click();
  await capture(page, "editor-overlap");

  await page.getByRole("radio", { name: "30 min before" }).click();
  await getRow(page, "Add Ana Silva").click();
  await getRow(page, "Save case").scrollIntoViewIfNeeded();
  await capture(page, "editor-reminder-denied", { hasLargeTextVariant: true });
});
