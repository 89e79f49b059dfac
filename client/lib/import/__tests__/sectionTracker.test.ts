import { previewCard } from "@test/importFile";

it.each([
  ["ends at Open", "HOLD\nPlug,2\nOPEN\nMesh,1", [2, 0]],
  [
    "ends at the next kind",
    "Have available:\nPlug,2\nImplants\nMesh,1",
    [2, 0],
  ],
  [
    "spans the kinds that it encloses",
    "PRN\nSupplies\nPlug,2\nImplants\nMesh,1",
    [2, 1],
  ],
])(
  "holds the items of a Hold section that %s",
  async (_description, rows, expected) => {
    const card = await previewCard("Item,Qty", rows);

    expect(card?.items.map((item) => item.holdQuantity)).toEqual(expected);
  },
);

it("keeps the kind that encloses Open and Hold", async () => {
  const card = await previewCard(
    "Item,Qty",
    "Implants",
    "Open",
    "Mesh,1",
    "Hold",
    "Plug,1",
  );

  expect(card?.items[1]).toMatchObject({ kind: "implant", holdQuantity: 1 });
});

it("reads Hold from a Section column", async () => {
  const card = await previewCard("Section,Item", "Open,Mesh", "Hold,Plug");

  expect(card?.items).toMatchObject([{ holdQuantity: 0 }, { holdQuantity: 1 }]);
});

it.each(["DRAINS", "For the back table:"])(
  "ends a section at the unknown title %s",
  async (title) => {
    const card = await previewCard(
      "Item,Qty",
      "Implants",
      "Mesh,1",
      title,
      "Widget,1",
    );

    expect(card?.items.map((item) => item.kind)).toEqual(["implant", "supply"]);
  },
);

it("reads a section title directly above the header", async () => {
  const card = await previewCard("Implants", "Item,Qty", "Widget,1");

  expect(card?.items).toMatchObject([{ kind: "implant" }]);
});

it("reads the lines below a Notes title as the card's notes", async () => {
  const card = await previewCard(
    "Item,Qty",
    "Mesh,1",
    "Notes:",
    "Call first",
    "No Foley",
  );

  expect(card).toMatchObject({
    notes: "Call first\nNo Foley",
    items: [{ name: "Mesh" }],
  });
});
