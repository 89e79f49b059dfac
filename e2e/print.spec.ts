import type { Page } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";

import { ITEM_KINDS } from "@/lib/cards/cardSchema";
import type { PrintDocument } from "@/services/types";
import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import {
  buildCase,
  buildCompletedCase,
  buildRoomMilestones,
} from "@test/factories/cases";
import { pushRecords } from "@test/server/records";

import { chooseCardAction, openCard } from "./support/cards";
import { clickButton } from "./support/controls";
import { openTab } from "./support/devices";
import { expect, test } from "./support/fixtures";
import { downloadCsv } from "./support/importExport";

const DEVICE_OPTIONS = { timezoneId: "UTC" };

// These tests use the real clock: the printer stand-in's frame blocks the script of a fake one.
function getUtcDay(daysAgo: number) {
  return new Date(Date.now() - daysAgo * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

/** Opens the document that the app sent to the printer stand-in, in a new tab. */
async function openPrintedDocument(page: Page) {
  const jsonHandle = await page.waitForFunction(() =>
    localStorage.getItem("scrubset.dev.printedDocument"),
  );
  const { html }: PrintDocument = JSON.parse(
    String(await jsonHandle.jsonValue()),
  );
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

async function countPdfPages(documentPage: Page, format: string) {
  const pdf = await documentPage.pdf({ format });
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length;
}

test("a 60-item card with every section fits two pages of Letter and of A4", async ({
  account,
  openDevice,
}) => {
  const card = buildCard({
    alertText: "Latex-free. No Foley.",
    gloveSize: "7.5",
    positionNotes:
      "Modified lithotomy; arms tucked; flush end of table pad at feet",
    skinPreparation: "Abdomen: chlorhexidine. Perineum: povidone-iodine",
    notes: "Call the attending before draping.\nKeep the room warm.",
    steps: buildSteps(
      ...Array<string>(10).fill("Place the ports under direct vision"),
    ),
    items: Array.from({ length: 60 }, (_, index) =>
      buildCardItem({
        kind: ITEM_KINDS[index % ITEM_KINDS.length],
        name: `Powered circular stapler, ${index + 1} mm`,
        quantity: 2,
        holdQuantity: index % 2,
        note: "On the extraction table; no substitutes",
      }),
    ),
  });
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await openCard(page, card.procedure);

  await chooseCardAction(page, "Share as PDF");

  const documentPage = await openPrintedDocument(page);
  await expect(documentPage.getByRole("row", { name: "stapler" })).toHaveCount(
    60,
  );
  expect(await countPdfPages(documentPage, "Letter")).toBe(2);
  expect(await countPdfPages(documentPage, "A4")).toBe(2);
});

test.describe("pick lists", () => {
  test.beforeEach(async ({ account }) => {
    const card = buildCard({
      alertText: "Latex-free",
      items: [buildCardItem({ name: "Trocar <5 mm>", quantity: 2 })],
    });
    const cases = ["08:00", "11:00"].map((time) =>
      buildCase({
        cardId: card.id,
        procedure: `Case at ${time}`,
        startAt: `${getUtcDay(0)}T${time}:00Z`,
      }),
    );
    await pushRecords(account, { cards: [card], cases });
  });

  test("a case's pick list is printed with its card's alert", async ({
    account,
    openDevice,
  }) => {
    const page = await openDevice(account, DEVICE_OPTIONS);
    await openTab(page, "Schedule");
    await clickButton(page, /Case at 11:00/);
    await clickButton(page, /^Pick list/);

    await clickButton(page, "Print or share");
    await clickButton(page, "Print");

    const documentPage = await openPrintedDocument(page);
    await expect(documentPage.getByText("Latex-free")).toBeVisible();
    await expect(
      documentPage.getByRole("row", { name: "Trocar <5 mm> ×2" }),
    ).toBeVisible();
  });

  test("the day's pick list is printed with the cases that need each item", async ({
    account,
    openDevice,
  }) => {
    const page = await openDevice(account, DEVICE_OPTIONS);
    await openTab(page, "Schedule");
    await clickButton(page, "Day pick list");

    await clickButton(page, "Print or share");
    await clickButton(page, "Print");

    const documentPage = await openPrintedDocument(page);
    await expect(documentPage.getByRole("row", { name: "Trocar" })).toHaveText(
      /×4\s*08:00 OR 3\s+×2\s*11:00 OR 3\s+×2/,
    );
  });
});

test("the case log is printed and exported with its filter", async ({
  account,
  openDevice,
}) => {
  const recentCase = buildCompletedCase({
    procedure: "Hernia",
    startAt: `${getUtcDay(7)}T08:00:00Z`,
  });
  const oldCase = buildCompletedCase({
    procedure: "Whipple",
    startAt: `${getUtcDay(90)}T08:00:00Z`,
  });
  await pushRecords(account, {
    cases: [recentCase, oldCase],
    milestones: buildRoomMilestones(recentCase, 135),
  });
  const page = await openDevice(account, DEVICE_OPTIONS);
  await openTab(page, "Schedule");
  await clickButton(page, "Case log");
  await page.getByRole("radio", { name: "30 days" }).click();

  await clickButton(page, "Print or export");
  const csv = await downloadCsv(page, "Export as CSV");
  await clickButton(page, "Print or export");
  await clickButton(page, "Share as PDF");

  const text = await (await openPrintedDocument(page)).innerText("body");
  expect(text).toMatch(/Cases\s+1\s+Time in room\s+2 h 15 min/i);
  expect(csv).toContain(`${getUtcDay(7)},08:00,OR 3,Hernia,,,,135,90`);
  expect(csv + text).not.toContain("Whipple");
});
