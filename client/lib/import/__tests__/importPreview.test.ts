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
