import { capture } from "../support/capture";
import {
  editMilestoneTime,
  getRow,
  openCase,
  pickDateTime,
  recordMilestone,
} from "../support/cases";
import { LONG_PROCEDURE, test } from "../support/caseScenario";
import { clickButton } from "../support/controls";
import { openTab } from "../support/devices";
import { waitForStableDom } from "../support/waitForStableDom";

test("timeline", async ({ page }) => {
  await openCase(page, "cholecystectomy");
  await capture(page, "scheduled");
  await page.clock.setSystemTime("2027-01-12T08:02:00Z");
  await recordMilestone(page, "Patient in room");
  await page.clock.setSystemTime("2027-01-12T08:19:00Z");
  await recordMilestone(page, "Time Out");
  await capture(page, "running-undo");
  await page.clock.fastForward("01:00");
  await capture(page, "running", {
    hasLargeTextVariant: true,
    hasTabletVariant: true,
  });

  await getRow(page, "Time Out, logged").click();
  await capture(page, "replace-or-add");
  await clickButton(page, "Cancel");

  await page.clock.setSystemTime("2027-01-12T09:41:00Z");
  await recordMilestone(page, "Patient out");
  await clickButton(page, "Complete case");
  await capture(page, "completed", { hasLargeTextVariant: true });
});

test("milestone editing", async ({ page }) => {
  await openCase(page, "arthroplasty");
  await recordMilestone(page, "Patient in room");
  await recordMilestone(page, "Patient out");
  await clickButton(page, "Custom");
  // A click during the opening animation would scroll the sheet's container.
  await page.getByRole("dialog").waitFor();
  await waitForStableDom(page);
  await clickButton(page, "Tourniquet up");
  await capture(page, "custom-entry", { hasLargeTextVariant: true });
  await pickDateTime(page, "Date", "2027-01-02");
  await capture(page, "time-out-of-window");
  await clickButton(page, "Delete entry");

  await editMilestoneTime(page, "Patient out", "07:00");
  await getRow(page, "Pick list").scrollIntoViewIfNeeded();
  await capture(page, "out-before-in", { hasLargeTextVariant: true });

  await page.clock.setSystemTime("2027-01-15T07:00:00Z");
  await clickButton(page, "Closure");
  await capture(page, "earlier-time-or-move");
  await clickButton(page, "Cancel");
  await clickButton(page, "Case actions");
  await clickButton(page, "Delete case");
  await capture(page, "delete-confirmation");
});

test("other states", async ({ page }) => {
  await openTab(page, "Schedule");
  await page.getByRole("radio", { name: "January 14" }).click();
  await getRow(page, LONG_PROCEDURE).click();
  await capture(page, "long-text");
  await clickButton(page, "Time Out");
  await capture(page, "move-to-now");
  await clickButton(page, "Cancel");
  await clickButton(page, "Case actions");
  await capture(page, "menu");
  await clickButton(page, "Cancel case");
  await capture(page, "cancelled");
  await page.evaluate(() =>
    dispatchEvent(
      new CustomEvent("scrubset.dev.reminderTap", { detail: "unknown" }),
    ),
  );
  await capture(page, "deleted");
});
