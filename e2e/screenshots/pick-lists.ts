import { captureScreen } from "../support/captureScreen";
import { getRow, openCase, recordMilestone } from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton } from "../support/controls";

test("pick lists", async ({ page }) => {
  await openCase(page, "cholecystectomy");
  await getRow(page, "Pick list").click();
  await captureScreen(page, "case");
  await page.getByRole("radio", { name: "Missing" }).click();
  await clickButton(page, "Mark Specimen bag not missing");
  await captureScreen(page, "nothing-missing");
  await clickButton(page, "Back");
  await clickButton(page, "Back");
  await clickButton(page, "Day pick list");
  await captureScreen(page, "day");
});

test("review", async ({ page }) => {
  await openCase(page, "cholecystectomy");
  await recordMilestone(page, "Time Out");
  await clickButton(page, "Complete case");
  await getRow(page, "Review unused items").click();
  await page.getByRole("checkbox", { name: "Specimen bag" }).click();
  await captureScreen(page, "review");
  await clickButton(page, "Save 1 unused item");
  await clickButton(page, "Open card");
  await captureScreen(page, "hold-suggestion");
});
