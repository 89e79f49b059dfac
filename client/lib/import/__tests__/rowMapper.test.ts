import { previewFile } from "@test/importFile";

async function importLines(...lines: string[]) {
  return (await previewFile(lines.join("\n"))).contents;
}

it("reads the card's fields from labels above and below the table", async () => {
  const cards = await importLines(
    "Surgeon:,Dr. Rivera,Gloves,7.5",
    "Procedure: Lap chole",
    "Item,Qty",
    "Trocar,3",
    "Notes: Call first",
  );

  expect(cards).toMatchObject([
    {
      surgeonName: "Dr. Rivera",
      gloveSize: "7.5",
      procedure: "Lap chole",
      notes: "Call first",
      items: [{ name: "Trocar" }],
    },
  ]);
});

it("stores nothing from an unknown label, even after an empty known one", async () => {
  const cards = await importLines(
    "Surgeon:,,Patient:,Jane Doe",
    "Music:,MRN: 4471902",
    "Procedure,Item",
    "Hernia,Mesh",
  );

  expect(cards).toHaveLength(1);
  expect(JSON.stringify(cards)).not.toMatch(/Jane|4471902/);
});

it("splits cards that are stacked on one sheet, without mixing their fields", async () => {
  const cards = await importLines(
    "Surgeon: Dr. Rivera",
    "Procedure: Hernia",
    "Alert: Latex-free",
    "Item,Qty",
    "Mesh,1",
    "Notes: Call first",
    "Procedure: Lap chole",
    "Gloves: 8",
    "Item,Qty",
    "Trocar,3",
  );

  expect(cards).toMatchObject([
    {
      procedure: "Hernia",
      alertText: "Latex-free",
      gloveSize: null,
      notes: "Call first",
    },
    {
      procedure: "Lap chole",
      surgeonName: "Dr. Rivera",
      alertText: null,
      gloveSize: "8",
      notes: "",
    },
  ]);
});

it("keeps an item whose name looks like a label", async () => {
  const cards = await importLines(
    "Procedure: Hernia",
    "Item,Qty",
    "Gloves,2",
    "Prep: ChloraPrep,1",
  );

  expect(cards).toMatchObject([
    {
      gloveSize: null,
      items: [{ name: "Gloves" }, { name: "Prep: ChloraPrep" }],
    },
  ]);
});

it("takes the kind from the section title above", async () => {
  const cards = await importLines(
    "Procedure: Hernia",
    "Item,Qty",
    "IMPLANTS",
    "Mesh,1",
    "Steps:",
    "Reduce the sac",
    "Fix the mesh",
  );

  expect(cards).toMatchObject([
    {
      items: [{ name: "Mesh", kind: "implant" }],
      steps: [
        { order: 0, text: "Reduce the sac" },
        { order: 1, text: "Fix the mesh" },
      ],
    },
  ]);
});

it("fills a blank kind from the row above, within one card", async () => {
  const cards = await importLines(
    "Procedure,Category,Item",
    "Hernia,Implants,Mesh",
    ",,Plug",
    "Lap chole,,Widget",
  );

  expect(cards.map((card) => card.items.map((item) => item.kind))).toEqual([
    ["implant", "implant"],
    ["supply"],
  ]);
});

it("does not give a card without a surgeon to the surgeon above, if every row names its own", async () => {
  const cards = await importLines(
    "Surgeon,Procedure,Item",
    "Dr. Rivera,Hernia,Mesh",
    "Dr. Rivera,Hernia,Plug",
    ",Laparotomy,Lap sponge",
  );

  expect(cards.map((card) => card.surgeonName)).toEqual(["Dr. Rivera", null]);
});

it("repeats a surgeon who is named once for several cards", async () => {
  const cards = await importLines(
    "Surgeon,Procedure,Item",
    "Dr. Rivera,Hernia,Mesh",
    ",,Plug",
    ",Laparotomy,Lap sponge",
  );

  expect(cards[1]?.surgeonName).toBe("Dr. Rivera");
});

it("starts a card at a surgeon's label that shares its row with an unknown one", async () => {
  const cards = await importLines(
    "Surgeon:,Dr. Rivera,Procedure:,Hernia",
    "Item,Qty",
    "Mesh,1",
    "Surgeon:,Dr. Tanaka,Edited:,1/4/2027",
    "Plug,1",
  );

  expect(cards[1]).toMatchObject({
    surgeonName: "Dr. Tanaka",
    items: [{ name: "Plug" }],
  });
});

it("keeps both values of a repeated label", async () => {
  const cards = await importLines(
    "Gloves: 7.5",
    "Gloves: 6 for the PA",
    "Procedure,Item",
    "Hernia,Mesh",
  );

  expect(cards).toMatchObject([{ gloveSize: "7.5; 6 for the PA" }]);
});

it("keeps a labelled note that has a colon of its own", async () => {
  const cards = await importLines(
    "Prep:,Abdomen: chlorhexidine",
    "Procedure,Item",
    "Hernia,Mesh",
  );

  expect(cards).toMatchObject([{ skinPreparation: "Abdomen: chlorhexidine" }]);
});

it.each([
  [
    "an unknown label",
    "Bovie: 30/30\nItem,Qty\nMesh,1",
    2,
    "“Bovie: 30/30” isn’t one of",
  ],
  [
    "only unmapped text",
    "Bin,Item\nLatex-free room\nA1,Mesh",
    3,
    "in an imported column",
  ],
  ["two tables", "Supplies,Qty,Trays,Qty\nMesh,1,Minor,1", 2, "side by side"],
  [
    "a new unknown header",
    "Item,Qty\nMesh,1\nDrug,Dose,Route",
    4,
    "“Route” isn’t a column",
  ],
])("reports a row with %s", async (_description, rows, rowNumber, message) => {
  const { problems } = await previewFile(`Procedure: Hernia\n${rows}`);

  expect(problems).toMatchObject([
    { rowNumber, message: expect.stringContaining(message) },
  ]);
});
