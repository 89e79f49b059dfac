import { capture } from "../support/capture";
import { getRow, pickDateTime } from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton, getVisibleText } from "../support/controls";
import { openTab } from "../support/devices";

test("empty log", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, "Schedule");
  await clickButton(page, "Case log");
  await getRow(page, "Log a past case").waitFor();
  await capture(page, "empty");
  await clickButton(page, "Log a past case");
  await capture(page, "past-case");
});

test("log and statistics", async ({ page }) => {
  await openTab(page, "Schedule");
  await clickButton(page, "Case log");
  await getRow(page, "Statistics").waitFor();
  await capture(page, "log", {
    hasLargeTextVariant: true,
    hasTabletVariant: true,
  });
  await getRow(page, "Surgeon:").click();
  await capture(page, "surgeon-filter");
  await clickButton(page, "Dr. Tanaka");
  await page.getByRole("radio", { name: "Custom" }).click();
  await pickDateTime(page, "From", "2027-01-20");
  await capture(page, "no-results");

  await clickButton(page, "Show all cases");
  await clickButton(page, "Statistics");
  await capture(page, "statistics");
  await getVisibleText(page, "By specialty").scrollIntoViewIfNeeded();
  await capture(page, "statistics-breakdowns", { hasLargeTextVariant: true });
});
