import { captureScreen } from "../support/captureScreen";
import { getRow, recordMilestone } from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton, fillField, getVisibleText } from "../support/controls";
import { openTab, signInOnDevice } from "../support/devices";

test("calendar", async ({ page }) => {
  await getRow(page, "Up next").waitFor();
  await captureScreen(page, "up-next");
  await openTab(page, "Schedule");
  await captureScreen(page, "day");
  await page.getByRole("radio", { name: "January 13" }).click();
  await captureScreen(page, "day-empty");
  await page.getByRole("radio", { name: "January 14" }).click();
  await getRow(page, "Robotic").scrollIntoViewIfNeeded();
  await captureScreen(page, "day-long-text");
});

test("editor", async ({ page }) => {
  await openTab(page, "Schedule");
  await getRow(page, "hernia").waitFor();
  await clickButton(page, "New case");
  await captureScreen(page, "editor-new");
  await clickButton(page, /^Date,/);
  await captureScreen(page, "date-picker");
  await clickButton(page, "Done");
  await fillField(page, "Duration in minutes", "2");
  await clickButton(page, "Save");
  await captureScreen(page, "editor-errors");

  await getRow(page, "Link a card").click();
  await captureScreen(page, "editor-card-picker");
  await page.getByRole("searchbox").fill("whipple");
  await page.getByText("No matching cards").waitFor();
  await captureScreen(page, "editor-card-picker-no-results");
  await clickButton(page, "Clear search");
  await getRow(page, "cholecystectomy").click();
  await clickButton(page, "OR 3");
  await getRow(page, "Your median").click();
  await captureScreen(page, "editor-overlap");

  await page.getByRole("radio", { name: "30 min before" }).click();
  await getRow(page, "Add Ana Silva").click();
  await getRow(page, "Save case").scrollIntoViewIfNeeded();
  await captureScreen(page, "editor-reminder-denied");
});

test("restored draft", async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: new Date() });
  await openTab(page, "Schedule");
  await clickButton(page, "New case");
  await fillField(page, "Procedure", "Appendectomy");
  // Fires the debounced autosave.
  await page.clock.fastForward("00:02");
  await getRow(page, "Link a card").click();
  await captureScreen(page, "editor-card-picker-empty");
  await page.reload();
  await openTab(page, "Schedule");
  await clickButton(page, "New case");
  await page.getByText("Draft restored").waitFor();
  await captureScreen(page, "editor-draft");
});

test("first sync", async ({ account, openSignedOutDevice }) => {
  const page = await openSignedOutDevice();
  // The first pull gets no response.
  await page.route("**/sync/pull*", () => {});
  await signInOnDevice(page, account.email);
  await openTab(page, "Schedule");
  await page.getByRole("progressbar", { name: "Loading cases" }).waitFor();
  await captureScreen(page, "loading");
  await clickButton(page, "Case log");
  await captureScreen(page, "log-loading");

  await page.context().setOffline(true);
  await getRow(page, "Log a past case").waitFor();
  await captureScreen(page, "log-first-sync-offline");
  await clickButton(page, "Back");
  await getVisibleText(page, "No cases scheduled").waitFor();
  await captureScreen(page, "first-sync-offline");
});

/** Runs in the page. expo-localization reads the 12/24-hour setting from these options. */
function emulateTwelveHourClock(): void {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function () {
    return { hourCycle: "h12", ...resolvedOptions.call(this) };
  };
}

test("12-hour clock", async ({ page }) => {
  await getRow(page, "Up next").waitFor();
  await page.addInitScript(emulateTwelveHourClock);
  await page.reload();
  await getRow(page, "8:00 AM").waitFor();
  await captureScreen(page, "12-hour-up-next");
  await openTab(page, "Schedule");
  await captureScreen(page, "12-hour-day");

  await getRow(page, "hernia").click();
  await page.clock.setSystemTime("2027-01-12T09:02:00Z");
  await recordMilestone(page, "Patient in room");
  await page.clock.setSystemTime("2027-01-12T10:48:00Z");
  await recordMilestone(page, "Patient out");
  await page.clock.fastForward("01:00");
  await getRow(page, "Edit Patient out").scrollIntoViewIfNeeded();
  await captureScreen(page, "12-hour-timeline");
  await getRow(page, "Edit Patient out").click();
  await captureScreen(page, "12-hour-entry");
});
