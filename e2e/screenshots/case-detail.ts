import { buildCard } from "@test/factories/cards";
import { pushRecords } from "@test/server/records";

import { captureScreen } from "../support/captureScreen";
import { openCard } from "../support/cards";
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

test("timeline", async ({ page }) => {
  await openCase(page, "cholecystectomy");
  await captureScreen(page, "scheduled");
  await clickButton(page, "Open card");
  await clickButton(page, "Start now");
  await captureScreen(page, "start-now-existing-case");
  await clickButton(page, "Open that case");
  await page.clock.setSystemTime("2027-01-12T08:02:00Z");
  await recordMilestone(page, "Patient in room");
  await page.clock.setSystemTime("2027-01-12T08:19:00Z");
  await recordMilestone(page, "Time Out");
  await captureScreen(page, "running-undo");
  await page.clock.fastForward("01:00");
  await captureScreen(page, "running");

  await getRow(page, "Time Out, logged").click();
  await captureScreen(page, "replace-or-add");
  await clickButton(page, "Cancel");

  await page.clock.setSystemTime("2027-01-12T09:41:00Z");
  await recordMilestone(page, "Patient out");
  await clickButton(page, "Complete case");
  await captureScreen(page, "completed");
});

test("milestone editing", async ({ page }) => {
  await openCase(page, "arthroplasty");
  await recordMilestone(page, "Patient in room");
  await recordMilestone(page, "Patient out");
  await clickButton(page, "Custom");
  await clickButton(page, "Tourniquet up");
  await captureScreen(page, "custom-entry");
  await pickDateTime(page, "Date", "2027-01-02");
  await captureScreen(page, "time-out-of-window");
  await clickButton(page, "Delete entry");

  await editMilestoneTime(page, "Patient out", "07:00");
  await getRow(page, "Pick list").scrollIntoViewIfNeeded();
  await captureScreen(page, "out-before-in");

  await page.clock.setSystemTime("2027-01-15T07:00:00Z");
  await clickButton(page, "Closure");
  await captureScreen(page, "earlier-time-or-move");
  await clickButton(page, "Cancel");
  await clickButton(page, "Case actions");
  await clickButton(page, "Delete case");
  await captureScreen(page, "delete-confirmation");
});

test("other states", async ({ page }) => {
  await openTab(page, "Schedule");
  await page.getByRole("radio", { name: "January 14" }).click();
  await getRow(page, LONG_PROCEDURE).click();
  await captureScreen(page, "long-text");
  await clickButton(page, "Time Out");
  await captureScreen(page, "move-to-now");
  await clickButton(page, "Cancel");
  await clickButton(page, "Case actions");
  await captureScreen(page, "menu");
  await clickButton(page, "Cancel case");
  await captureScreen(page, "cancelled");
  await page.evaluate(() =>
    dispatchEvent(
      new CustomEvent("scrubset.dev.reminderTap", { detail: "unknown" }),
    ),
  );
  await captureScreen(page, "deleted");
});

test("first case", async ({ account, openDevice }) => {
  await pushRecords(account, {
    cards: [buildCard({ alertText: "Latex-free" })],
  });
  const page = await openDevice(account);
  await openCard(page, "cholecystectomy");
  await clickButton(page, "Start now");
  await page.getByText("Set the OR").waitFor();
  await captureScreen(page, "room-not-set");
  await recordMilestone(page, "Patient in room");
  await captureScreen(page, "alert-undo");
});
