import { buildCard, buildCardItem } from "@test/factories/cards";

import {
  buildReplacement,
  findCardsWithItem,
  listReplacedDoses,
  replaceItem,
} from "../itemReplacement";

function replaceWithName(item, name) {
  return replaceItem(
    [item],
    item,
    buildReplacement(item, { name, dose: null }),
    () => "new-id",
  )[0];
}

it("matches a custom item in any letter case", () => {
  const card = buildCard({ items: [buildCardItem({ name: "SPECIMEN BAG" })] });

  expect(findCardsWithItem([card, buildCard()], buildCardItem())).toEqual([
    card,
  ]);
});

it("does not match another suture size", () => {
  const card = buildCard({ items: [buildCardItem({ name: "2-0 silk" })] });

  expect(findCardsWithItem([card], buildCardItem({ name: "0 silk" }))).toEqual(
    [],
  );
});

it("keeps the quantity, hold and note", () => {
  const usage = { quantity: 3, holdQuantity: 1, note: "Umbilical port" };

  expect(replaceWithName(buildCardItem(usage), "Pouch")).toMatchObject({
    ...usage,
    name: "Pouch",
  });
});

it("does not carry a dose or a label over to another drug", () => {
  const item = buildCardItem({
    kind: "medication",
    name: "Lidocaine",
    dose: "30 mL",
    labelSetId: "set-id",
  });

  expect(replaceWithName(item, "Bupivacaine")).toMatchObject({
    dose: null,
    labelSetId: null,
  });
});

it("files a library item under its own kind", () => {
  const item = buildCardItem({ kind: "supply", name: "Skin stapler" });

  expect(replaceWithName(item, "4-0 Monocryl, PS-2").kind).toBe("suture");
});

it("lists each dose that a replacement overwrites", () => {
  const target = buildCardItem({ kind: "medication", name: "Heparin" });
  const card = buildCard({
    items: [
      target,
      { ...target, dose: "5,000 units" },
      { ...target, name: "Cefazolin", dose: "2 g" },
    ],
  });

  expect(listReplacedDoses(card, target)).toEqual(["No dose", "5,000 units"]);
});

it("gives the replacement a new id, so that it does not count as picked", () => {
  expect(replaceWithName(buildCardItem(), "Pouch").id).toBe("new-id");
});
