import { captureScreen } from "../support/captureScreen";
import { getRow, pickDateTime } from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton, getVisibleText } from "../support/controls";
import { openTab } from "../support/devices";

test("empty log", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, "Schedule");
  await clickButton(page, "Case log");
  await getRow(page, "Log a past case").waitFor();
  await captureScreen(page, "empty");
  await clickButton(page, "Log a past case");
  await captureScreen(page, "past-case");
});

test("log and statistics", async ({ page }) => {
  await openTab(page, "Schedule");
  await clickButton(page, "Case log");
  await getRow(page, "Statistics").waitFor();
  await captureScreen(page, "log");
  await clickButton(page, "Print or export");
  await captureScreen(page, "export-menu");
  await clickButton(page, "Close");
  await getRow(page, "Surgeon:").click();
  await captureScreen(page, "surgeon-filter");
  await clickButton(page, "Dr. Tanaka");
  await page.getByRole("radio", { name: "Custom" }).click();
  await pickDateTime(page, "From", "2027-01-20");
  await captureScreen(page, "no-results");

  await clickButton(page, "Show all cases");
  await clickButton(page, "Statistics");
  await captureScreen(page, "statistics");
  await getVisibleText(page, "By specialty").scrollIntoViewIfNeeded();
  await captureScreen(page, "statistics-breakdowns");
});
