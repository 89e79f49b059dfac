import { buildCard } from "@test/factories/cards";
import { buildCompletedCase } from "@test/factories/cases";
import { buildWorkbook, MANGLED_SIZE_CELL } from "@test/factories/spreadsheets";
import { pushRecords } from "@test/server/records";

import { captureScreen } from "../support/captureScreen";
import { clickButton, fillField, getVisibleText } from "../support/controls";
import { test } from "../support/fixtures";
import { chooseFile, openImportExport } from "../support/importExport";

const HEADER = [
  "Item Description",
  "Size",
  "NUM_NEEDED_OPEN",
  "PRN",
  "Comments",
  "Bin location",
];
const WORKBOOK = buildWorkbook({
  "Lap chole": [
    ["Preference card"],
    [],
    HEADER,
    ["Trocar", "5 mm", 3, 1, "Blunt tip", "A12"],
    ["Vicryl", MANGLED_SIZE_CELL, 2, null, "Fascia", "S4"],
    ["Lap sponge", null, "2 packs", null, null, "B7"],
    [null, null, 2],
  ],
  "Open inguinal hernia repair": [HEADER, ["Polypropylene mesh", null, 1]],
  "Robotic low anterior resection": [HEADER, ["Vessel sealer", null, 1]],
  "Read me": [["Revised in May"]],
});

test("importing a workbook", async ({ account, openDevice }) => {
  await pushRecords(account, {
    cards: [
      buildCard({ procedure: "Open inguinal hernia repair" }),
      buildCard({ surgeonName: "Dr. Tanaka" }),
    ],
    cases: [buildCompletedCase()],
  });
  const page = await openDevice(account);
  await openImportExport(page);
  await captureScreen(page, "overview");
  await clickButton(page, /^Import cards/);
  await captureScreen(page, "source");

  await chooseFile(page, "Rivera preference cards 2027.xlsx", WORKBOOK);
  await getVisibleText(page, "Check the columns").waitFor();
  await captureScreen(page, "columns");
  await clickButton(page, "NUM_NEEDED_OPEN: Open");
  await captureScreen(page, "field-menu");
  await clickButton(page, "Close");

  await clickButton(page, "Continue");
  await getVisibleText(page, "Dr. Tanaka").waitFor();
  await captureScreen(page, "details");
  await fillField(page, "Surgeon", "Dr. Rivera");
  await clickButton(page, "Continue");
  await getVisibleText(page, "Change back").waitFor();
  await captureScreen(page, "preview-problems");
  await clickButton(page, "Change back");
  await page.getByRole("radio", { name: "Cards 3" }).click();
  await captureScreen(page, "preview-cards");
  await clickButton(page, "View Lap chole");
  await captureScreen(page, "preview-card");
  await clickButton(page, "Back");

  await clickButton(page, "Import 2 cards");
  await getVisibleText(page, "2 cards imported").waitFor();
  await captureScreen(page, "done");
});

test("empty, error and progress states", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openImportExport(page);
  await captureScreen(page, "overview-empty");
  await clickButton(page, /^Import cards/);

  await chooseFile(page, "cards.csv", Buffer.from("Item\n50 µg", "latin1"));
  await getVisibleText(page, "Can’t import this").waitFor();
  await captureScreen(page, "source-error");

  await chooseFile(page, "karten.csv", "Artikel;Menge;Lager\nTupfer;5;A2");
  await getVisibleText(page, "Check the columns").waitFor();
  await captureScreen(page, "columns-unrecognized");
  await clickButton(page, "Back");

  await chooseFile(page, "cards.csv", "Surgeon,Procedure,Item");
  await clickButton(page, "Continue");
  await getVisibleText(page, "No cards to import").waitFor();
  await captureScreen(page, "preview-empty");
  await clickButton(page, "Back");
  await clickButton(page, "Back");

  // A read that never settles holds the progress view on screen.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await chooseFile(page, "cards.xlsx", WORKBOOK);
  await getVisibleText(page, "Reading rows").waitFor();
  await captureScreen(page, "progress");
});
