import { previewCard, previewLayouts, readLayouts } from "@test/importFile";

import { assignField } from "../columnLayouts";

it("reads each table of a sheet by its own header", async () => {
  const card = await previewCard(
    "Item,Qty",
    "Lap sponge,2",
    "Suture,Size,Needle,Qty",
    "Vicryl,3-0,SH,3",
    "Medication,Dose",
    "Bupivacaine,0.25%",
  );

  expect(card?.items).toMatchObject([
    { name: "Lap sponge", quantity: 2 },
    { name: "3-0 Vicryl, SH", quantity: 3 },
    { name: "Bupivacaine", dose: "0.25%" },
  ]);
});

it("takes the kind from the header of the Item column", async () => {
  const card = await previewCard(
    "Equipment,Open,PRN",
    "Tower,1,0",
    "Implants,Open,PRN",
    "Plug,1,0",
  );

  expect(card?.items.map((item) => item.kind)).toEqual([
    "equipment",
    "implant",
  ]);
});

it("does not take an item that is named like a kind for a header", async () => {
  const card = await previewCard("Item,Hold", "Mesh,Open", "Dressing,Hold");

  expect(card?.items[1]).toMatchObject({ name: "Dressing", holdQuantity: 1 });
});

it("leaves a field out of every table once the user has unmapped it", async () => {
  const layouts = await readLayouts(
    "Procedure: Hernia\nItem,Notes\nMesh,Jane Doe\nSutures,Qty,Comments\nVicryl,2,Jane Doe",
  );

  const { contents } = await previewLayouts(
    layouts.map((layout) => assignField(layout, 1, null)),
  );

  expect(contents).toMatchObject([{ items: [{ note: null }, { note: null }] }]);
});

it("reads a header of two rows", async () => {
  const card = await previewCard(
    "Item,Quantity,,Notes",
    ",Open,Hold",
    "Trocar,3,1,Blunt",
  );

  expect(card?.items).toMatchObject([
    { quantity: 4, holdQuantity: 1, note: "Blunt" },
  ]);
});

it("reads a database's NULL as an empty cell", async () => {
  const card = await previewCard("SUPPLY_NAME,COMMENTS", "TROCAR,NULL");

  expect(card?.items).toMatchObject([{ note: null }]);
});
