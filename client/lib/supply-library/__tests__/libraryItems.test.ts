import speechTerms from "@/data/supply-library/speech-terms.json";
import { cardItemSchema } from "@/lib/cards/cardSchema";
import { packetColors } from "@/theme/colors";
import { buildCardItem } from "@test/factories/cards";

import { createAddition } from "../itemAdditions";
import { findLibraryItem, LIBRARY_ITEMS } from "../libraryItems";

it("has at least 600 items", () => {
  expect(LIBRARY_ITEMS.length).toBeGreaterThanOrEqual(600);
});

it.each(["id", "name"])("gives each item a unique %s", (field) => {
  expect(new Set(LIBRARY_ITEMS.map((item) => item[field])).size).toBe(
    LIBRARY_ITEMS.length,
  );
});

it("makes a valid card item of each item", () => {
  const invalidItems = LIBRARY_ITEMS.filter(
    (item) =>
      !cardItemSchema.safeParse(buildCardItem(createAddition(item))).success,
  );

  expect(invalidItems).toEqual([]);
});

it("includes each size in its item's name", () => {
  expect(
    LIBRARY_ITEMS.filter(({ name, size }) => size && !name.includes(size)),
  ).toEqual([]);
});

it("defines each needle code", () => {
  expect(
    LIBRARY_ITEMS.filter((item) => item.needleCode && !item.needlePoint),
  ).toEqual([]);
});

it("uses only the theme's packet colors", () => {
  expect(
    LIBRARY_ITEMS.filter(
      ({ packetColor }) => packetColor && !packetColors[packetColor],
    ),
  ).toEqual([]);
});

it("keeps the speech terms to 100 phrases", () => {
  expect(speechTerms.length).toBeLessThanOrEqual(100);
});

it("finds an item by id, with the fields of its group and needle", () => {
  expect(findLibraryItem("vicryl-3-0-sh")).toMatchObject({
    category: "suture",
    name: "3-0 Vicryl, SH",
    size: "3-0",
    material: "Polyglactin 910",
    needlePoint: "taper",
    packetColor: "violet",
  });
});

it.each([null, "unknown-id"])("finds no item for the id %j", (id) => {
  expect(findLibraryItem(id)).toBeUndefined();
});
