import { createCheckpoint } from "@/lib/checkpoint";
import { buildCsv, buildItemRows } from "@test/factories/spreadsheets";
import { previewFile, readSheets } from "@test/importFile";

import { readImportFile } from "../readImportSource";

const HEADER = "Surgeon,Procedure,Item Description,Qty,Hold,Notes";
const FIRST_ROW =
  'Dr. Müller,Lap chole,"Trocar, 5 mm",3,no,"Blunt, long, clear"';
const OTHER_ROWS = `Dr. Müller,Lap chole,Specimen bag,1,yes,
Dr. Tanaka,Total knee,Lap sponge,10,no,Warm to 37 °C`;
const ROWS = `${FIRST_ROW}\n${OTHER_ROWS}`;
const CLEAN_CSV = `${HEADER}\n${ROWS}\n`;

/** Only the commas inside cells are followed by a space. */
function replaceDelimiter(delimiter: string) {
  return CLEAN_CSV.replace(/,(?! )/g, delimiter).replaceAll('"', "");
}

it("reads the cards of a clean file", async () => {
  expect((await previewFile(CLEAN_CSV)).contents).toMatchObject([
    {
      surgeonName: "Dr. Müller",
      procedure: "Lap chole",
      items: [
        {
          name: "Trocar, 5 mm",
          quantity: 3,
          holdQuantity: 0,
          note: "Blunt, long, clear",
        },
        { name: "Specimen bag", quantity: 1, holdQuantity: 1, note: null },
      ],
    },
    {
      procedure: "Total knee",
      items: [{ quantity: 10, note: "Warm to 37 °C" }],
    },
  ]);
});

it.each([
  ["semicolons", replaceDelimiter(";")],
  ["tabs", replaceDelimiter("\t")],
  ["pipes", replaceDelimiter("|")],
  ["Excel's separator line", `sep=;\n${replaceDelimiter(";")}`],
  ["a BOM", `\uFEFF${CLEAN_CSV}`],
  ["CRLF", CLEAN_CSV.replaceAll("\n", "\r\n")],
  ["CR", CLEAN_CSV.replaceAll("\n", "\r")],
  [
    "other letter case",
    `${HEADER.toUpperCase()}\n${ROWS.replace("yes", "YES")}`,
  ],
  ["empty rows", `\n,,,\n${CLEAN_CSV.replaceAll("\n", "\n\n,,,,,\n")}`],
  ["a title", `Preference cards\nMain OR, second floor, 2027\n\n${CLEAN_CSV}`],
  [
    "a title and semicolons",
    `Cards, main OR, 2027\n\n${replaceDelimiter(";")}`,
  ],
  ["an empty first column", CLEAN_CSV.replace(/^/gm, ",")],
  ["a repeated header", [HEADER, FIRST_ROW, HEADER, OTHER_ROWS].join("\n")],
  ["a total row", `${CLEAN_CSV},,Total,14,,`],
  ["a total that is a formula", `${CLEAN_CSV},,Total,=SUM(D2:D4),,`],
  [
    "merged cells",
    CLEAN_CSV.replace("Dr. Müller,Lap chole,Specimen", ",,Specimen"),
  ],
  [
    "another spelling of a card's name",
    CLEAN_CSV.replace(
      "Dr. Müller,Lap chole,Specimen",
      "DR MULLER,lap  chole,Specimen",
    ),
  ],
])("gives the same cards for a file with %s", async (_description, csv) => {
  const { contents, problems } = await previewFile(csv);

  expect(contents).toEqual((await previewFile(CLEAN_CSV)).contents);
  expect(problems).toEqual([]);
});

it("decodes a character that spans two chunks", async () => {
  const text = `a${"µ".repeat(40_000)}`;

  const [sheet] = await readSheets(text);

  expect(sheet?.rows[0]?.cells).toEqual([text]);
});

it.each([
  ["Windows-1252", Buffer.from(CLEAN_CSV, "latin1")],
  ["UTF-16 with a BOM", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le")],
  ["UTF-16 without a BOM", Buffer.from("Item\nGauze", "utf16le")],
  ["UTF-8 cut inside a character", Buffer.from("Item\nµ").subarray(0, -1)],
])("refuses %s instead of garbling it", async (_description, bytes) => {
  await expect(readSheets(bytes, "cards.csv")).rejects.toThrow("CSV UTF-8");
});

it("names a NUL character as the cause of a refusal", async () => {
  await expect(readSheets("Item\nGau\0ze")).rejects.toThrow("NUL characters");
});

it.each(["cards.xls", "cards.numbers", "Cards.PDF"])(
  "names the formats to use instead of %s",
  async (name) => {
    await expect(readSheets("content", name)).rejects.toThrow(
      "(.xlsx) or as CSV",
    );
  },
);

it.each(["", "\n,,\n"])("refuses the empty file %j", async (csv) => {
  await expect(readSheets(csv)).rejects.toThrow("no rows");
});

it("refuses a file over 10 MB without reading it", async () => {
  const file = {
    name: "cards.csv",
    byteCount: 10 * 1024 * 1024 + 1,
    readBytes: jest.fn(),
  };

  await expect(readImportFile(file, createCheckpoint())).rejects.toThrow(
    "10 MB",
  );
  expect(file.readBytes).not.toHaveBeenCalled();
});

it("accepts 50,000 rows below the header", async () => {
  const [sheet] = await readSheets(buildCsv(buildItemRows(50_000)));

  expect(sheet?.rows).toHaveLength(50_001);
});

it("refuses 50,001 rows", async () => {
  await expect(readSheets(buildCsv(buildItemRows(50_001)))).rejects.toThrow(
    "50,000 rows",
  );
});

it("refuses more than 200 columns", async () => {
  await expect(readSheets(`Item,Qty\n${"a,".repeat(201)}`)).rejects.toThrow(
    /^Row 2: .*200 columns/,
  );
});
