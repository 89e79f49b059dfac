import { buildWorkbook } from "@test/factories/spreadsheets";
import { previewLayouts, readLayouts } from "@test/importFile";

import { assignField } from "../columnLayouts";
import { getColumnSummaries } from "../columnSummaries";

it.each([
  [
    "Surgeon,Procedure,Item Description,Qty,Open,Hold,PRN,Notes",
    [
      "surgeonName",
      "procedure",
      "name",
      "quantity",
      "open",
      "hold",
      "prn",
      "note",
    ],
  ],
  ["supply_name,NUM_NEEDED_OPEN,NUM_SUPPLIES_PRN", ["name", "open", "prn"]],
  ["Item #,Item,QTY.", [null, "name", "quantity"]],
  ["Item,Description,Qty", [null, "name", "quantity"]],
  ["Item,Notes,Notes", ["name", "note", null]],
  ["Supply,Comments", ["name", "note"]],
  ["Patient Name,MRN,Allergies,Item", [null, null, null, "name"]],
])("maps the header %s", async (header, fields) => {
  expect(await readLayouts(header)).toMatchObject([
    { fields, hasHeader: true },
  ]);
});

it.each([
  ["3-0 Vicryl, SH\nLap sponge\nSupplies\nGauze", ["name"]],
  ["Lap sponge\t5\nGauze\t", ["name", "quantity"]],
  ["5\tLap sponge\n2\tGauze", ["quantity", "name"]],
  ["Jane Doe\t4471902\nJohn Roe\t5520011", [null, null]],
])("maps the rows %j, which have no header", async (text, fields) => {
  expect(await readLayouts(text)).toMatchObject([{ fields, hasHeader: false }]);
});

it.each([
  ["J416H,3-0 Vicryl", [null, "name"]],
  ["Trocar,5 mm blunt", ["name", "note"]],
])("maps Item and Description by the row %s", async (row, fields) => {
  expect(await readLayouts(`Item,Description\n${row}`)).toMatchObject([
    { fields },
  ]);
});

it("does not take a row of labels for the header", async () => {
  const layouts = await readLayouts(
    "Surgeon:,Dr. Rivera,Notes:,Quiet room\nItem,Qty\nGauze,2",
  );

  expect(layouts).toMatchObject([{ sheets: [{ headerIndex: 1 }] }]);
});

it("shares a layout between sheets with one header, and maps nothing on a cover sheet", async () => {
  const layouts = await readLayouts(
    buildWorkbook({
      Cover: [["Revised in May"]],
      Hernia: [["Item", "Qty"]],
      Chole: [["ITEM", "QTY"]],
    }),
  );

  expect(layouts).toMatchObject([
    {
      fields: ["name", "quantity"],
      sheets: [{ name: "Hernia" }, { name: "Chole" }],
    },
    { fields: [null], sheets: [{ name: "Cover" }] },
  ]);
});

it("imports unknown headers below a title once the user has mapped them", async () => {
  const layouts = await readLayouts(
    "OP-Karten\nEingriff;Artikel;Menge\nHernie;Netz;2\nHernie;Tupfer;5",
  );
  const correctedLayouts = layouts.map((layout) => ({
    ...assignField(assignField(layout, 0, "procedure"), 1, "name"),
    hasHeader: true,
  }));

  const { contents } = await previewLayouts(correctedLayouts);

  expect(contents).toMatchObject([
    { procedure: "Hernie", items: [{ name: "Netz" }, { name: "Tupfer" }] },
  ]);
});

it("takes a field from its column when another column gets it", async () => {
  const layouts = await readLayouts("Item,Catalog text");

  expect(
    layouts.map((layout) => assignField(layout, 1, "name").fields),
  ).toEqual([[null, "name"]]);
});

it("summarizes the non-empty columns with distinct sample values", async () => {
  const layouts = await readLayouts(",Item\n,Gauze,a\n,Gauze\n,Trocar");

  expect(layouts.flatMap(getColumnSummaries)).toEqual([
    {
      columnIndex: 1,
      title: "Item",
      field: "name",
      sampleValues: ["Gauze", "Trocar"],
    },
    { columnIndex: 2, title: "Column 3", field: null, sampleValues: ["a"] },
  ]);
});

it("summarizes only the first table of a sheet", async () => {
  const layouts = await readLayouts(
    "Item,Qty\nGauze,2\nSuture,Size,Qty\nVicryl,3-0,1",
  );

  expect(layouts.flatMap(getColumnSummaries)).toMatchObject([
    { sampleValues: ["Gauze"] },
    { sampleValues: ["2"] },
  ]);
});
