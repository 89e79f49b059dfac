import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import {
  buildCsv,
  buildItemRows,
  buildWorkbook,
  MANGLED_SIZE_CELL,
} from "@test/factories/spreadsheets";
import { pullRecords, pushRecords } from "@test/server/records";

import { openCard } from "./support/cards";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  chooseFile,
  downloadCsv,
  openImport,
  openImportExport,
} from "./support/importExport";

test("a card exported from one account is imported into another", async ({
  account,
  createAccount,
  openDevice,
}) => {
  const fields = { alertText: "Latex-free", notes: '=Call "early";\n- then µ' };
  const item = { name: "Trocar, 5 mm", quantity: 3, holdQuantity: 1 };
  const card = buildCard({
    ...fields,
    items: [buildCardItem(item)],
    steps: buildSteps("Insufflate"),
  });
  await pushRecords(account, { cards: [card] });
  const senderPage = await openDevice(account);
  await openImportExport(senderPage);
  const csv = await downloadCsv(senderPage, /^Export cards/);

  const recipient = await createAccount();
  const page = await openDevice(recipient);
  await clickButton(page, "Import a spreadsheet");
  await chooseFile(page, "cards.csv", csv);
  await clickButton(page, "Continue");
  await clickButton(page, "Import 1 card");

  await expect
    .poll(() => pullRecords(recipient))
    .toMatchObject({
      cards: [
        {
          ...fields,
          id: expect.not.stringContaining(card.id),
          items: [item],
          steps: [{ text: "Insufflate" }],
        },
      ],
    });
});

test("a workbook with a sheet per procedure is imported offline", async ({
  account,
  openDevice,
}) => {
  const header = ["Item Description", "Size", "Open", "PRN"];
  const workbook = buildWorkbook({
    "Lap chole": [["Preference card"], [], header, ["Trocar", "5 mm", 3, 1]],
    Hernia: [header, ["Vicryl", MANGLED_SIZE_CELL, 2]],
  });
  const page = await openDevice(account);
  await page.context().setOffline(true);
  await openImport(page);

  await chooseFile(page, "Rivera.xlsx", workbook);
  await clickButton(page, "Continue");
  await fillField(page, "Surgeon", "Dr. Rivera");
  await clickButton(page, "Continue");
  await clickButton(page, "Change back");
  await clickButton(page, "Import 2 cards");
  await clickButton(page, "View cards");

  await openCard(page, "Hernia");
  await expect(getVisibleText(page, "3-0 Vicryl")).toBeVisible();
});

test("pasted rows are imported with a corrected mapping", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      "Item\tPar\tLast patient\nLap sponge\t10\tJane Doe",
    ),
  );
  await openImport(page);

  await clickButton(page, /^Paste rows/);
  await clickButton(page, "Par: Not imported");
  await clickButton(page, "Quantity");
  await clickButton(page, "Continue");
  await fillField(page, "Procedure", "Laparotomy");
  await clickButton(page, "Continue");
  await clickButton(page, "Import 1 card");

  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({
      cards: [
        {
          procedure: "Laparotomy",
          items: [{ name: "Lap sponge", quantity: 10 }],
        },
      ],
    });
  expect(JSON.stringify(await pullRecords(account))).not.toContain("Jane");
});

test("the preview lists problems by row and flags an existing card", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cards: [buildCard({ procedure: "Hernia" })] });
  const page = await openDevice(account);
  await openImport(page);

  await chooseFile(
    page,
    "cards.csv",
    "Surgeon;Procedure;Item;Qty\r\nRivera;Hernia;Mesh;1\r\n\r\n;;;2",
  );
  await clickButton(page, "Continue");

  await expect(getVisibleText(page, "Row 4")).toBeVisible();
  await page.getByRole("radio", { name: "Cards 1" }).click();
  await expect(
    page.getByRole("checkbox", { name: "Already exists" }),
  ).not.toBeChecked();
});

test("a file over the row limit is refused with the limit", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openImport(page);

  await chooseFile(page, "cards.csv", buildCsv(buildItemRows(50_001)));

  await expect(
    getVisibleText(page, /^One import takes up to 50,000 rows/),
  ).toBeVisible();
});
