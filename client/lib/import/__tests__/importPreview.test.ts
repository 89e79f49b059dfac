import fc from "fast-check";

import { cardContentSchema } from "@/lib/cards/cardSchema";
import { buildCardContent } from "@test/factories/cards";
import { buildWorkbook, MANGLED_SIZE_CELL } from "@test/factories/spreadsheets";
import { previewFile } from "@test/importFile";

describe("cards", () => {
  it("collects a card's rows wherever they are", async () => {
    const { contents } = await previewFile(
      "Procedure,Item\nHernia,Mesh\nLap chole,Trocar\nHernia,Tacker",
    );

    expect(contents).toMatchObject([
      { items: [{ name: "Mesh" }, { name: "Tacker" }] },
      { items: [{ name: "Trocar" }] },
    ]);
  });

  it("makes a card for each facility", async () => {
    const { contents } = await previewFile(
      "Hospital,Procedure,Item\nNorth,Hernia,Mesh\nSouth,Hernia,Plug",
    );

    expect(contents).toMatchObject([
      { facilityName: "North" },
      { facilityName: "South" },
    ]);
  });

  it("stores nothing from an unmapped column", async () => {
    const { contents } = await previewFile(
      "Patient,Procedure,Item\nJane Doe,Hernia,Mesh",
    );

    expect(contents).toHaveLength(1);
    expect(JSON.stringify(contents)).not.toContain("Jane");
  });

  it("flags a card that exists under another spelling", async () => {
    const existingCards = [
      buildCardContent({
        surgeonName: "Dr. Ana Rivera",
        procedure: "Lap chole",
      }),
    ];

    const { cards } = await previewFile(
      'Surgeon,Procedure,Item\n"RIVERA, ANA",LAP CHOLE,Trocar\nDr. Tanaka,Lap chole,Trocar',
      { existingCards },
    );

    expect(cards.map((card) => card.isExisting)).toEqual([true, false]);
  });

  it.each([
    ["Vicryl,3-0,SH,", "3-0 Vicryl, SH", "suture"],
    ["Trocar,5 mm,,", "Trocar, 5 mm", "supply"],
    ["Bupivacaine,,,0.25%", "Bupivacaine", "medication"],
    ["Long DeBakey forceps,,,", "Long DeBakey forceps", "instrument"],
    ["c-arm,,,", "c-arm", "equipment"],
  ])("reads the row %s as %s, of kind %s", async (row, name, kind) => {
    const { contents } = await previewFile(
      `Procedure,Item,Size,Needle,Dose\nHernia,${row}`,
    );

    expect(contents).toMatchObject([{ items: [{ name, kind }] }]);
  });

  it("builds only valid cards from any cells", async () => {
    const cellArbitrary = fc.constantFrom(
      "",
      "0",
      "2",
      "100",
      "yes",
      "no",
      "Step",
      "Card",
      "Left",
      "Gauze",
      "x".repeat(130),
      "x".repeat(510),
    );
    const rowsArbitrary = fc.array(
      fc.array(cellArbitrary, { minLength: 10, maxLength: 11 }),
    );

    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async (rows) => {
        const { cards } = await previewFile(
          [
            "Surgeon,Procedure,Kind,Item,Qty,Open,Hold,Notes,Hand,Music",
            ...rows,
          ].join("\n"),
        );

        for (const { content } of cards)
          expect(cardContentSchema.parse(content)).toEqual(content);
      }),
    );
  });
});

describe("workbooks", () => {
  const workbook = buildWorkbook({
    "Lap chole": [
      ["Item", "Size"],
      ["Vicryl", MANGLED_SIZE_CELL],
    ],
    Sheet2: [["Item", "Size"], ["Mesh"]],
  });

  it("takes the procedure from a sheet's name, and reports what is missing", async () => {
    expect(await previewFile(workbook)).toMatchObject({
      contents: [{ procedure: "Lap chole", surgeonName: null }],
      isSurgeonMissing: true,
      sheetNamesMissingProcedure: new Set(["Lap chole", "Sheet2"]),
    });
  });

  it("uses the user's answers", async () => {
    const defaults = {
      surgeonName: " Dr. Rivera ",
      proceduresBySheetName: new Map([["Sheet2", "Hernia"]]),
    };

    expect((await previewFile(workbook, { defaults })).contents).toMatchObject([
      { procedure: "Lap chole", surgeonName: "Dr. Rivera" },
      { procedure: "Hernia", surgeonName: "Dr. Rivera" },
    ]);
  });

  it("locates problems by sheet and row", async () => {
    expect((await previewFile(workbook)).problems).toMatchObject([
      { sheetName: "Lap chole", rowNumber: 2, severity: "warning" },
      {
        sheetName: "Sheet2",
        rowNumber: 2,
        message: "The row has no procedure.",
      },
    ]);
  });

  it("puts a restored size in the suture's name", async () => {
    const { contents } = await previewFile(workbook, {
      shouldRestoreSizes: true,
    });

    expect(contents).toMatchObject([{ items: [{ name: "3-0 Vicryl" }] }]);
  });
});

describe("problems", () => {
  const FIRST_ROWS =
    "Title\n\nProcedure,Item,Qty,Kind,Hand\nHernia,Mesh,1,Supply,Left-handed\n";

  it.each([
    ["no item name", "Hernia,,2", "The row has no item name."],
    [
      "a quantity of 0",
      "Hernia,Gauze,0",
      "“Gauze” has none to open and none on hold.",
    ],
    [
      "a long name",
      `Hernia,${"x".repeat(201)}`,
      "Item: Use at most 200 characters.",
    ],
    [
      "a long step",
      `Hernia,${"x".repeat(501)},,Step`,
      "Step: Use at most 500 characters.",
    ],
    [
      "a long procedure",
      `${"x".repeat(121)},Gauze`,
      "Procedure: Use at most 120 characters.",
    ],
    [
      "an unknown hand",
      "Hernia,,,,up",
      "Hand “up” isn’t left, right or ambidextrous.",
    ],
    ["a second hand", "Hernia,,,,R", "Hand “R” differs from an earlier row"],
    [
      "an extra cell",
      "Hernia,,,,,stray",
      "“stray” is in a column with no header",
    ],
    ["a footer", "Printed on Monday", "It has no items."],
  ])(
    "reports a row with %s, and keeps the other rows",
    async (_description, row, message) => {
      const { contents, problems } = await previewFile(FIRST_ROWS + row);

      expect(problems).toMatchObject([{ rowNumber: 5, severity: "error" }]);
      expect(problems[0]?.message).toContain(message);
      expect(contents).toMatchObject([
        { hand: "left", items: [{ name: "Mesh" }], steps: [] },
      ]);
    },
  );

  it("keeps an unreadable quantity in the item's note", async () => {
    const { contents, problems } = await previewFile(
      "Procedure,Item,Qty,Notes\nHernia,Gauze,2 boxes,Moist",
    );

    expect(contents).toMatchObject([
      { items: [{ quantity: 1, note: "Moist – Quantity: 2 boxes" }] },
    ]);
    expect(problems).toMatchObject([{ rowNumber: 2, severity: "warning" }]);
  });

  it("reports once that Quantity may or may not include the held count", async () => {
    const { problems } = await previewFile(
      "Procedure,Item,Qty,Hold\nHernia,Mesh,1,0\nHernia,Gauze,10,1\nHernia,Tape,2,1",
    );

    expect(problems).toMatchObject([
      {
        rowNumber: 3,
        message: expect.stringContaining("9 to open and 1 on hold"),
      },
    ]);
  });

  it.each([
    [
      "two versions of a card",
      "Hernia,Mesh,old\nHernia,Mesh,new",
      "lists “Mesh” twice",
    ],
    ["several items in a cell", 'Hernia,"Mesh\nPlug"', "several lines"],
  ])("warns of %s", async (_description, rows, message) => {
    const { problems } = await previewFile(`Procedure,Item,Version\n${rows}`);

    expect(problems).toMatchObject([
      { severity: "warning", message: expect.stringContaining(message) },
    ]);
  });

  it("reports an unknown kind once", async () => {
    const { problems } = await previewFile(
      "Procedure,Item,Category\nHernia,Gauze,Misc\nHernia,Tape,Misc",
    );

    expect(problems).toMatchObject([{ rowNumber: 2, severity: "warning" }]);
  });

  it.each([
    ["Supply", 300],
    ["Step", 100],
  ])("leaves out a whole card with too many %s rows", async (kind, limit) => {
    const csv = `Procedure,Kind,Item\n${`Full,${kind},a\n`.repeat(limit)}${`Over,${kind},a\n`.repeat(limit + 1)}`;

    const { contents, problems } = await previewFile(csv);

    expect(contents).toMatchObject([{ procedure: "Full" }]);
    expect(problems.at(-1)?.message).toContain(`a card holds at most ${limit}`);
  });
});
