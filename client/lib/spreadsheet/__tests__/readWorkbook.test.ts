import { createCheckpoint } from "@/lib/checkpoint";
import {
  buildFormattedCell,
  buildItemRows,
  buildWorkbook,
  MANGLED_SIZE_CELL,
} from "@test/factories/spreadsheets";

import { readWorkbook } from "../readWorkbook";
import { SPREADSHEET_LIMITS } from "../spreadsheetError";

function readSheets(bytes: Uint8Array) {
  return readWorkbook(bytes, createCheckpoint());
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["a shared string", "Müller & <µg> 😀", "Müller & <µg> 😀"],
  ["an escaped character", "a_x000D_\nb", "a\r\nb"],
  ["a number without binary noise", 0.1 + 0.2, "0.3"],
  ["a percentage", buildFormattedCell(0.0025, "percent"), "0.25%"],
  ["a custom format", buildFormattedCell(2.5, "milligrams"), "2.5 mg"],
  ["a date", MANGLED_SIZE_CELL, "Mar-00"],
  ["a boolean", { xml: '<c t="b"><v>1</v></c>' }, "TRUE"],
  ["a formula's result", { xml: "<c><f>1+1</f><v>2</v></c>" }, "2"],
  ["a formula's error", { xml: '<c t="e"><v>#REF!</v></c>' }, "#REF!"],
  [
    "inline rich text without its phonetic guide",
    {
      xml: '<c t="inlineStr"><is><r><t>3-0 </t></r><r><t>Silk</t></r><rPh><t>x</t></rPh></is></c>',
    },
    "3-0 Silk",
  ],
])("reads %s as Excel shows it", async (_description, cell, expected) => {
  const [sheet] = await readSheets(buildWorkbook({ Sheet1: [[cell]] }));

  expect(sheet?.rows[0]?.cells).toEqual([expected]);
});

it.each([
  ["no stored result", "<c><f>B1*2</f><v/></c>", "=B1*2"],
  ["an empty text result", '<c t="str"><f>T(B1)</f><v/></c>', ""],
])("reads a formula with %s", async (_description, xml, expected) => {
  const [sheet] = await readSheets(buildWorkbook({ Sheet1: [[{ xml }, 3]] }));

  expect(sheet?.rows[0]?.cells).toEqual([expected, "3"]);
});

it("reaches a checkpoint for every 32 KB of highly compressed XML", async () => {
  const workbook = buildWorkbook({ Sheet1: [["a".repeat(50 * 32 * 1024)]] });
  const checkpoint = jest.fn();

  await readWorkbook(workbook, checkpoint);

  expect(checkpoint.mock.calls.length).toBeGreaterThan(50);
});

it("reads dates that count from 1904", async () => {
  const rows = [[buildFormattedCell(35124, "monthAndYear")]];

  const [sheet] = await readSheets(
    buildWorkbook({ Sheet1: rows }, { has1904Epoch: true }),
  );

  expect(sheet?.rows[0]?.cells).toEqual(["Mar-00"]);
});

it("keeps the position of cells after omitted rows and columns", async () => {
  const [sheet] = await readSheets(
    buildWorkbook({ Sheet1: [[], [], [null, "a", null, "b"]] }),
  );

  expect(sheet?.rows).toEqual([{ rowNumber: 3, cells: ["", "a", "", "b"] }]);
});

it("skips hidden and empty sheets", async () => {
  const workbook = buildWorkbook(
    { "D&C": [["a"]], Lists: [["b"]], Blank: [] },
    { hiddenSheetName: "Lists" },
  );

  expect(await readSheets(workbook)).toMatchObject([{ name: "D&C" }]);
});

it("reads a large sheet in chunks, with rising progress", async () => {
  const rows = buildItemRows(3000);
  const fractions: number[] = [];

  const [sheet] = await readWorkbook(
    buildWorkbook({ Sheet1: rows }),
    (fraction) => {
      fractions.push(fraction);
      return Promise.resolve();
    },
  );

  expect(sheet?.rows.map((row) => row.cells[2])).toEqual(
    rows.map((cells) => cells[2]),
  );
  expect(new Set(fractions).size).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort());
});

it.each([
  ["is cut short", buildWorkbook({ Sheet1: buildItemRows(50) }).slice(0, 900)],
  ["is not an archive", new Uint8Array(4096).fill(0xd0)],
  ["has malformed XML", buildWorkbook({ Sheet1: [[{ xml: "<c><v>1</c>" }]] })],
  [
    "lacks a shared string",
    buildWorkbook({ Sheet1: [[{ xml: '<c t="s"><v>7</v></c>' }]] }),
  ],
])("refuses a workbook that %s", async (_description, bytes) => {
  await expect(readSheets(bytes)).rejects.toThrow("damaged or has a password");
});

it("refuses a workbook that inflates past the limit", async () => {
  jest.replaceProperty(SPREADSHEET_LIMITS, "inflatedByteCount", 100_000);

  const result = readSheets(buildWorkbook({ Sheet1: [["a".repeat(200_000)]] }));

  await expect(result).rejects.toThrow("unpacks to more than");
});

it("refuses more than 200 sheets", async () => {
  const entries = Array.from(
    { length: 201 },
    (_, index): [string, string[][]] => [`Card ${index}`, [["a"]]],
  );

  await expect(
    readSheets(buildWorkbook(Object.fromEntries(entries))),
  ).rejects.toThrow("200 sheets");
});
