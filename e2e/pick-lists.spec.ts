import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCase, buildCompletedCase } from "@test/factories/cases";
import { pullRecords, pushRecords } from "@test/server/records";

import {
  buildCaseDayOptions,
  getRow,
  openCase,
  recordMilestone,
} from "./support/cases";
import { clickButton, getVisibleText } from "./support/controls";
import { openTab } from "./support/devices";
import { expect, test } from "./support/fixtures";

const trocar = buildCardItem({ name: "Trocar, 5 mm", quantity: 3 });
const bag = buildCardItem({ name: "Specimen bag" });
const catheter = buildCardItem({ name: "Catheter", holdQuantity: 1 });
const items = [trocar, bag, catheter];

test("picks made on two offline devices merge and show in Up next", async ({
  account,
  openDevice,
}) => {
  const card = buildCard({ items });
  await pushRecords(account, {
    cards: [card],
    cases: [buildCase({ cardId: card.id })],
  });
  const devices = [
    await openDevice(account, buildCaseDayOptions("07:00")),
    await openDevice(account, buildCaseDayOptions("07:00")),
  ];
  for (const device of devices) {
    await getRow(device, "Up next").click();
    await getRow(device, "Pick list").click();
    await device.context().setOffline(true);
  }

  await devices[0].getByRole("checkbox", { name: trocar.name }).click();
  await clickButton(devices[1], "Mark Catheter missing");

  for (const device of devices) {
    await device.context().setOffline(false);
    await clickButton(device, "Back");
    await clickButton(device, "Back");
  }
  for (const device of devices) {
    await expect(getRow(device, "Up next")).toContainText(
      "1 of 3 picked · 1 missing",
    );
  }
});

test("the day pick list sums an item and ticks it for each case", async ({
  account,
  openDevice,
}) => {
  const cards = [
    buildCard({ items }),
    buildCard({ items: [{ ...trocar, quantity: 2 }] }),
  ];
  const cases = [
    buildCase({ cardId: cards[0].id }),
    buildCase({
      cardId: cards[1].id,
      procedure: "Appendectomy",
      orName: "OR 5",
    }),
  ];
  await pushRecords(account, { cards, cases });
  const page = await openDevice(account, buildCaseDayOptions("07:00"));
  await openTab(page, "Schedule");
  await clickButton(page, "Day pick list");
  const trocarLine = page.getByRole("checkbox", {
    name: `${trocar.name} · Open 5`,
  });
  await expect(trocarLine).toContainText("OR 5 · 08:00 ×2");

  await trocarLine.click();

  await clickButton(page, "Back");
  await getRow(page, "Appendectomy").click();
  await expect(getRow(page, "Pick list")).toContainText("1 of 1 picked");
});

test("the third review with an item unused suggests moving it to hold", async ({
  account,
  openDevice,
}) => {
  const card = buildCard({ items });
  const reviewedCases = ["2027-01-05T08:00:00Z", "2027-01-06T08:00:00Z"].map(
    (startAt) =>
      buildCompletedCase({
        cardId: card.id,
        startAt,
        reviewedAt: startAt,
        unusedItemIds: [bag.id],
      }),
  );
  await pushRecords(account, {
    cards: [card],
    cases: [...reviewedCases, buildCase({ cardId: card.id })],
  });
  const page = await openDevice(account, buildCaseDayOptions("08:00"));
  await openCase(page, card.procedure);
  await recordMilestone(page, "Time Out");
  await clickButton(page, "Complete case");

  await getRow(page, "Review unused items").click();
  await page.getByRole("checkbox", { name: bag.name }).click();
  await clickButton(page, "Save 1 unused item");
  await clickButton(page, "Open card");
  await expect(
    getVisibleText(page, /not used in 3 of your last 3 reviewed cases/),
  ).toBeVisible();
  await clickButton(page, "Move to hold");

  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({
      cards: [{ items: [trocar, { ...bag, holdQuantity: 1 }, catheter] }],
    });
});
