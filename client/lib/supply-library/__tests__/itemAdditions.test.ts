import { buildCardItem } from "@test/factories/cards";

import {
  applyAddition,
  countAddedItems,
  createAddition,
  findLimitMessage,
  revertAddition,
} from "../itemAdditions";
import { findLibraryItem } from "../libraryItems";

const boneWax = createAddition(findLibraryItem("bone-wax"));

it("adds to the quantity and hold of an existing item and keeps its note", () => {
  const item = buildCardItem({ ...boneWax, note: "Softened" });

  expect(
    applyAddition(
      [item],
      { ...boneWax, quantity: 2, holdQuantity: 1 },
      "new-id",
    ),
  ).toEqual([{ ...item, quantity: 3, holdQuantity: 1 }]);
});

it("keeps custom items with different names apart", () => {
  const item = buildCardItem({ libraryItemId: null, name: "Paperclip" });

  expect(
    applyAddition([item], { ...boneWax, libraryItemId: null }, "new-id"),
  ).toHaveLength(2);
});

it("leaves the items unchanged past the quantity limit", () => {
  const items = [buildCardItem({ ...boneWax, quantity: 99 })];

  expect(applyAddition(items, boneWax, "new-id")).toBe(items);
});

it("names the limit for a new item on a full card, but not for an existing one", () => {
  const items = Array.from({ length: 299 }, () => buildCardItem());

  expect(findLimitMessage([...items, buildCardItem()], boneWax)).toBe(
    "A card holds at most 300 items.",
  );
  expect(
    findLimitMessage([...items, buildCardItem(boneWax)], boneWax),
  ).toBeNull();
});

it("restores the previous items when an addition is reverted", () => {
  const items = [buildCardItem({ ...boneWax, quantity: 2, holdQuantity: 1 })];
  const addition = { ...boneWax, quantity: 3, holdQuantity: 3 };

  expect(
    revertAddition(applyAddition(items, addition, "new-id"), addition),
  ).toEqual(items);
});

it("lowers the hold with the quantity", () => {
  const items = [buildCardItem({ ...boneWax, quantity: 2, holdQuantity: 2 })];

  expect(revertAddition(items, boneWax)).toMatchObject([
    { quantity: 1, holdQuantity: 1 },
  ]);
});

it("counts new and increased items as added", () => {
  const [unchanged, increased] = [
    buildCardItem(),
    buildCardItem({ quantity: 1 }),
  ];

  expect(
    countAddedItems(
      [unchanged, increased],
      [unchanged, { ...increased, quantity: 5 }, buildCardItem()],
    ),
  ).toBe(2);
});
