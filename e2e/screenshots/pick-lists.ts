import { buildCase } from "@test/factories/cases";
import { pushRecords } from "@test/server/records";

import { captureScreen } from "../support/captureScreen";
import { chooseCardAction, openCard } from "../support/cards";
import {
  buildCaseDayOptions,
  getRow,
  openCase,
  recordMilestone,
} from "../support/cases";
import { test } from "../support/caseScenario";
import { clickButton } from "../support/controls";
import { buildLongTextCard } from "../support/sampleCards";

test("pick lists", async ({ page }) => {
  await openCase(page, "cholecystectomy");
  await getRow(page, "Pick list").click();
  await captureScreen(page, "case");
  await clickButton(page, /^Print/);
  await captureScreen(page, "print-menu");
  await clickButton(page, "Close");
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

test("long text, then a deleted card", async ({ account, openDevice }) => {
  const card = buildLongTextCard();
  const { id: cardId, procedure } = card;
  await pushRecords(account, {
    cards: [card],
    cases: [buildCase({ cardId, procedure })],
  });
  const otherPage = await openDevice(account);
  const page = await openDevice(account, buildCaseDayOptions("07:35"));
  await openCase(page, procedure);
  await getRow(page, "Pick list").click();
  await captureScreen(page, "long-text");

  for (const name of ["Open 2", "Open 1", "Hold 10"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("radio", { name: "To pick 0" }).click();
  await captureScreen(page, "all-picked");

  await openCard(otherPage, procedure);
  await chooseCardAction(otherPage, "Delete");
  await clickButton(otherPage, "Delete card");
  await page.getByRole("heading", { name: "No items" }).waitFor();
  await captureScreen(page, "no-items");
});
