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
