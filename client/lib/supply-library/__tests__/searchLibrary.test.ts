import fc from "fast-check";

import speechTerms from "@/data/supply-library/speech-terms.json";

import { LIBRARY_ITEMS } from "../libraryItems";
import { searchLibrary } from "../searchLibrary";

function getResultSizes(query) {
  return [...new Set(searchLibrary(query).items.map((item) => item.size))];
}

it.each([
  ["vicryl 3/0 sh", "3-0 Vicryl, SH"],
  ["SH 3-0 VICRYL", "3-0 Vicryl, SH"],
  ["3–0 vic sh", "3-0 Vicryl, SH"],
  ["3.0 vicryl sh", "3-0 Vicryl, SH"],
  ["000 vicryl sh", "3-0 Vicryl, SH"],
  ["three oh vicryl", "3-0 Vicryl, SH"],
  ["thirty vicryl", "3-0 Vicryl, SH"],
  ["3:00 vicryl", "3-0 Vicryl, SH"],
  ["vicryl 3-", "3-0 Vicryl, SH"],
  ["vicrly 3-0", "3-0 Vicryl, SH"],
  ["polysorb 3-0 v-20", "3-0 Vicryl, SH"],
  ["1-0 vicryl ur6", "0 Vicryl, UR-6"],
  ["#15 blade", "#15 blade"],
  ["blade no. 11", "#11 blade"],
  ["blade #10 x2", "#10 blade"],
  ["trocar 5 x 100 mm", "Trocar, 5 mm"],
  ["patties .5 x 3", "Neuro patty, 1/2x3"],
  ["6x26 JJ stent", "Ureteral stent, 6 Fr x 26 cm"],
  ["bovie", "Bovie pencil"],
  ["raytec", "Ray-Tec sponge, 4x4"],
  ["peanut", "Peanut sponge"],
  ["yankaur", "Yankauer suction tip"],
  ['steristrips 1/4"', "Steri-Strips, 1/4 in"],
  ["derma bond", "Dermabond"],
  ["foley 16f", "Foley catheter, 16 Fr"],
  ["gauze 4 × 4", "Gauze, 4x4"],
  ["30cc syringe", "Syringe, 30 mL"],
  ["gloves 7 1/2", "Surgical gloves, 7.5"],
  ["gloves 7.0", "Surgical gloves, 7"],
  ["k wire .045", "K-wire, 0.045"],
  ["saline 3 L", "Normal saline irrigation, 3000 mL"],
  ["d and c tray", "D&C tray"],
  ["coude", "Coudé catheter, 16 Fr"],
])("ranks first for %j the item %s", (query, expectedName) => {
  const { items, isPartial } = searchLibrary(query);

  expect({ name: items[0]?.name, isPartial }).toEqual({
    name: expectedName,
    isPartial: false,
  });
});

it.each([
  ["2 vicryl", "2"],
  ["0 vicryl", "0"],
  ["2-0 vicryl", "2-0"],
  ["2.0 vicryl", "2-0"],
  ["#1 pds", "1"],
  ["10-0 nylon", "10-0"],
  ["2-0 vicryl J339H", "2-0"],
  ["0 vicryl 27 in", "0"],
])("returns for %j only size %s", (query, size) => {
  expect(getResultSizes(query)).toEqual([size]);
});

it.each(["9-0 vicryl", "retrieval bag 13 mm", "zzzz", "", "???"])(
  "returns nothing for %j",
  (query) => {
    expect(searchLibrary(query).items).toEqual([]);
  },
);

it("matches a needle code exactly", () => {
  const needleCodes = searchLibrary("vicryl CT1").items.map(
    (item) => item.needleCode,
  );

  expect(new Set(needleCodes)).toEqual(new Set(["CT-1"]));
});

it("marks results as partial when a word matches nothing", () => {
  const { items, isPartial } = searchLibrary("Acme skin stapler");

  expect([items[0].name, isPartial]).toEqual(["Skin stapler", true]);
});

it("ranks the preferred category first", () => {
  expect(searchLibrary("doppler", "equipment").items[0].name).toBe(
    "Doppler unit",
  );
});

it("returns each item among the first five for its own name", () => {
  const missingItems = LIBRARY_ITEMS.filter(
    (item) => !searchLibrary(item.name).items.slice(0, 5).includes(item),
  );

  expect(missingItems.map((item) => item.name)).toEqual([]);
});

it("finds each speech term", () => {
  expect(speechTerms.filter((term) => searchLibrary(term).isPartial)).toEqual(
    [],
  );
});

it("returns distinct items for any text", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: "binary" })),
      (query) => {
        const { items } = searchLibrary(query);
        expect(new Set(items).size).toBe(items.length);
      },
    ),
  );
});
