import type { Page } from "@playwright/test";

import { pullRecords } from "@test/server/records";

import { joinTeam, readInviteCode } from "./support/account";
import { chooseCardAction, openCard } from "./support/cards";
import { getRow, recordMilestone } from "./support/cases";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { openTab, signInOnDevice } from "./support/devices";
import { expect, test } from "./support/fixtures";
import { downloadCsv } from "./support/importExport";

const CHOLECYSTECTOMY = "Laparoscopic cholecystectomy";
const HERNIA_REPAIR = "Open inguinal hernia repair";
const APPENDECTOMY = "Laparoscopic appendectomy";

/** Each of `searches` is a query and the name of the item that it must find. */
async function addLibraryItems(page: Page, searches: string[][]) {
  await clickButton(page, "Add items");
  for (const [query, name] of searches) {
    await page.getByRole("searchbox").fill(query);
    await clickButton(page, `Add ${name}`);
  }
  await clickButton(page, `Done · ${searches.length} added`);
}

async function saveCard(page: Page, procedure: string) {
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: procedure })).toBeVisible();
  await clickButton(page, "Back");
}

async function openNewCase(page: Page, procedure: string) {
  await clickButton(page, "New case");
  await getRow(page, "Link a card").click();
  await getRow(page, procedure).click();
}

/** `times` maps a milestone's label to its "HH:mm" on the day of the cases. */
async function runCase(page: Page, times: Record<string, string>) {
  for (const [label, time] of Object.entries(times)) {
    await page.clock.setSystemTime(`2027-01-12T${time}:00Z`);
    await recordMilestone(page, label);
  }
  await clickButton(page, "Complete case");
}

test("a new scrub tech prepares, runs and shares a day of cases", async ({
  account,
  createAccount,
  openDevice,
  openSignedOutDevice,
}) => {
  test.slow();
  const page = await openSignedOutDevice({
    now: new Date("2027-01-11T15:00:00Z"),
    timezoneId: "UTC",
  });

  await test.step("sign in", async () => {
    await signInOnDevice(page, account.email);

    await expect(getVisibleText(page, "No cards yet")).toBeVisible();
  });

  await test.step("write a card", async () => {
    await clickButton(page, "New card");
    await fillField(page, "Procedure", CHOLECYSTECTOMY);
    await fillField(page, "Surgeon", "Dr. Rivera");
    await clickButton(page, "General");
    await fillField(page, "Facility", "Riverside Main");
    await fillField(page, "Alert", "Latex-free");
    await fillField(page, "Gloves", "7.5");
    await addLibraryItems(page, [
      ["lap chole", "Lap chole tray"],
      ["5mm trocar", "Trocar, 5 mm"],
      ["specimen bag", "Specimen retrieval bag, 10 mm"],
      ["monocryl 4/0 ps2", "4-0 Monocryl, PS-2"],
      ["suction irrigator", "Suction irrigator"],
    ]);
    await clickButton(page, /^Suction irrigator/);
    await clickButton(page, "Increase hold");
    await clickButton(page, "Save item");
    await clickButton(page, "Add medication");
    await fillField(page, "Name", "Bupivacaine");
    await fillField(page, "Dose", "0.25%, 30 mL");
    await clickButton(page, "Add to card");
    await clickButton(page, "Add step");
    await fillField(page, "Step 1", "Call Dr. Rivera before draping");
    await saveCard(page, CHOLECYSTECTOMY);

    await expect(getRow(page, CHOLECYSTECTOMY)).toContainText("6 items");
  });

  await test.step("write a second card from the surgeon's details", async () => {
    await clickButton(page, "New card");
    await fillField(page, "Procedure", HERNIA_REPAIR);
    await clickButton(page, "Dr. Rivera");
    await clickButton(page, "Use these details");
    await addLibraryItems(page, [
      ["", "4-0 Monocryl, PS-2"],
      ["minor tray", "Minor tray"],
      ["mesh", "Polypropylene mesh"],
    ]);

    await expect(page.getByRole("textbox", { name: "Gloves" })).toHaveValue(
      "7.5",
    );
    await saveCard(page, HERNIA_REPAIR);
  });

  await test.step("make a third card from a duplicate", async () => {
    await openCard(page, CHOLECYSTECTOMY);
    await chooseCardAction(page, "Duplicate");
    await fillField(page, "Procedure", APPENDECTOMY);
    await clickButton(page, /^Lap chole tray/);
    await clickButton(page, "Remove from card");
    await addLibraryItems(page, [["endoloop", "0 PDS ligating loop"]]);
    await saveCard(page, APPENDECTOMY);

    await expect(page.getByRole("radio", { name: "General 3" })).toBeVisible();
  });

  await test.step("schedule tomorrow's cases", async () => {
    await openTab(page, "Schedule");
    await page.getByRole("radio", { name: "January 12" }).click();
    await openNewCase(page, CHOLECYSTECTOMY);
    await fillField(page, "OR", "3");
    await page.getByRole("radio", { name: "1 h 30 min" }).click();
    await clickButton(page, "First scrub");
    await clickButton(page, "Save");
    await openNewCase(page, HERNIA_REPAIR);
    await clickButton(page, "Save");

    await expect(getRow(page, HERNIA_REPAIR)).toContainText(/09:30.*OR 3/);
  });

  await test.step("pick for the whole day", async () => {
    await clickButton(page, "Day pick list");
    for (const name of [
      "Lap chole tray",
      "Trocar",
      "Monocryl, PS-2 · Open 2",
    ]) {
      await page.getByRole("checkbox", { name }).click();
    }
    await clickButton(page, "Mark Minor tray missing");

    await expect(getVisibleText(page, "3 of 8 picked")).toBeVisible();
  });

  await test.step("launch the next morning and lose the signal", async () => {
    await expect
      .poll(async () => JSON.stringify(await pullRecords(account)))
      .toContain('"missing"');
    await page.clock.setSystemTime("2027-01-12T07:40:00Z");
    await page.reload();

    await expect(getRow(page, "Up next")).toContainText("3 of 6 picked");
    await page.context().setOffline(true);
  });

  await test.step("run and review the first case", async () => {
    await getRow(page, "Up next").click();
    await runCase(page, {
      "Patient in room": "08:02",
      "Time Out": "08:19",
      Incision: "08:24",
      Closure: "09:05",
      "Patient out": "09:17",
    });
    await getRow(page, "Review unused items").click();
    await page
      .getByRole("checkbox", { name: "Specimen retrieval bag" })
      .click();
    await clickButton(page, "Save 1 unused item");

    await expect(page.getByRole("timer")).toHaveText("1 h 15 min");
    await expect(getRow(page, "Up next")).toContainText("1 missing");
    await clickButton(page, "Back");
  });

  await test.step("find an add-on's card in two taps and run it", async () => {
    await page.getByRole("searchbox").fill("lap app");
    await openCard(page, APPENDECTOMY);
    await page.clock.setSystemTime("2027-01-12T09:30:00Z");
    await clickButton(page, "Start now");
    await runCase(page, {
      "Patient in room": "09:31",
      "Time Out": "09:40",
      "Patient out": "10:18",
    });

    await expect(page.getByRole("heading", { name: "OR 3" })).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText("47 min");
    await clickButton(page, "Back");
    await clickButton(page, "Back");
    await clickButton(page, "Clear search");
  });

  await test.step("reconnect", async () => {
    await openTab(page, "Account");
    await expect(getRow(page, "Working offline")).toBeVisible();
    expect((await pullRecords(account)).milestones).toEqual([]);

    await page.context().setOffline(false);

    await expect(getRow(page, "Up to date")).toBeVisible();
    expect((await pullRecords(account)).milestones).toHaveLength(8);
  });

  await test.step("upgrade and share a card with a colleague", async () => {
    await openTab(page, "Cards");
    await openCard(page, CHOLECYSTECTOMY);
    await chooseCardAction(page, "Share to team");
    await clickButton(page, "Upgrade to Premium");
    await fillField(page, "Team name", "Main OR team");
    await fillField(page, "Your name", "Sam Lee");
    await clickButton(page, "Create team");
    const inviteCode = await readInviteCode(page);
    await clickButton(page, "Back");

    const colleaguePage = await openDevice(
      await createAccount({ plan: "premium", displayName: "Priya Nair" }),
    );
    await joinTeam(colleaguePage, inviteCode);

    await expect(getVisibleText(colleaguePage, "1 shared card")).toBeVisible();
  });

  await test.step("publish the card without the surgeon's name", async () => {
    await chooseCardAction(page, "Publish as template");
    await page.getByRole("radio", { name: "Replace" }).click();
    await clickButton(page, "Publish");

    await expect(getRow(page, "Withdraw from library")).toBeVisible();
    const { data: list } = await account.api.get("/templates?mine=true");
    const { data: template } = await account.api.get(
      `/templates/${list.templates[0].id}`,
    );
    expect(JSON.stringify(template)).toContain(
      "Call the surgeon before draping",
    );
    await clickButton(page, "Back");
    await clickButton(page, "Back");
  });

  await test.step("export the case log", async () => {
    await openTab(page, "Schedule");
    await clickButton(page, "Case log");
    await clickButton(page, "Print or export");
    const csv = await downloadCsv(page, "Export as CSV");

    expect(csv).toContain(CHOLECYSTECTOMY);
    expect(csv).toContain(APPENDECTOMY);
    expect(csv).not.toContain(HERNIA_REPAIR);
  });
});
