import fc from "fast-check";

import { type CardContent, HANDS, ITEM_KINDS } from "@/lib/cards/cardSchema";
import { createCheckpoint } from "@/lib/checkpoint";
import {
  buildCard,
  buildCardContent,
  buildCardItem,
  buildSteps,
} from "@test/factories/cards";
import { previewFile, removeIds } from "@test/importFile";

import { buildCardsCsv } from "../cardsCsv";

// Text that means something to CSV, to a spreadsheet program or to the import.
const SPECIAL_TEXTS = [
  ...",;|\t\n\r\"'=+-@ \uFEFF",
  "Item",
  "Total",
  "Sutures",
  "Card",
  "Step",
  "Surgeon: Kelly",
  "Mar-00",
  "#REF!",
  "n/a",
  "007",
  "_x0041_",
];

// The import turns CRLF inside a cell into LF, so generated text has none.
const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...SPECIAL_TEXTS),
      fc.string({ unit: "grapheme", maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((parts) => parts.join("").trim())
  .filter((text) => text !== "" && !text.includes("\r\n"));
const optionalTextArbitrary = fc.option(textArbitrary, { freq: 2 });

const itemArbitrary = fc
  .record({
    kind: fc.constantFrom(...ITEM_KINDS),
    name: textArbitrary,
    quantity: fc.integer({ min: 1, max: 99 }),
    holdQuantity: fc.integer({ min: 0, max: 99 }),
    dose: optionalTextArbitrary,
    note: optionalTextArbitrary,
    libraryItemId: optionalTextArbitrary,
    labelSetId: fc.option(fc.uuid()),
  })
  .map((item) =>
    buildCardItem({
      ...item,
      holdQuantity: Math.min(item.holdQuantity, item.quantity),
    }),
  );

const cardArbitrary: fc.Arbitrary<CardContent> = fc.record({
  procedure: textArbitrary,
  specialty: optionalTextArbitrary,
  surgeonName: optionalTextArbitrary,
  surgeonTitle: optionalTextArbitrary,
  facilityName: optionalTextArbitrary,
  hand: fc.constantFrom(null, ...HANDS),
  gloveSize: optionalTextArbitrary,
  music: optionalTextArbitrary,
  alertText: optionalTextArbitrary,
  positionNotes: optionalTextArbitrary,
  skinPreparation: optionalTextArbitrary,
  notes: fc.option(textArbitrary, { nil: "" }),
  items: fc.array(itemArbitrary, { maxLength: 5 }),
  steps: fc
    .array(textArbitrary, { maxLength: 3 })
    .map((texts) => buildSteps(...texts)),
});

async function exportAndImport(cards: CardContent[]) {
  return previewFile(await buildCardsCsv(cards, createCheckpoint()));
}

it("preserves the text fields, items and steps of any cards through an import", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(cardArbitrary, { maxLength: 4 }),
      async (cards) => {
        const { contents, problems } = await exportAndImport(cards);

        expect(contents).toEqual(cards.map(removeIds));
        expect(problems.filter(({ severity }) => severity === "error")).toEqual(
          [],
        );
      },
    ),
    { numRuns: 300 },
  );
});

it("preserves a card with no items", async () => {
  const card = buildCardContent({ gloveSize: "7.5" });

  expect((await exportAndImport([card])).contents).toEqual([card]);
});

it("keeps two cards for one surgeon and procedure apart", async () => {
  const cards = ["Trocar", "Gauze"].map((name) =>
    buildCardContent({ items: [buildCardItem({ name })] }),
  );

  expect((await exportAndImport(cards)).contents).toEqual(cards.map(removeIds));
});

it("writes a row for the card, each item and each step, without ids or sharing", async () => {
  const card = buildCard({
    procedure: "Lap chole",
    hand: "left",
    teamId: "team-1",
    items: [
      buildCardItem({
        name: "Trocar, 5 mm",
        quantity: 3,
        holdQuantity: 1,
        note: "=1+1",
      }),
    ],
    steps: buildSteps("Insufflate"),
  });

  const csv = await buildCardsCsv([card], createCheckpoint());

  expect(csv.split("\r\n")).toEqual([
    "\uFEFFCard number,Surgeon,Procedure,Kind,Item,Open,Hold,Dose,Item note,Specialty,Surgeon title,Facility,Alert,Gloves,Hand,Music,Position,Skin prep,Card notes,Library ID,Label ID",
    "1,Dr. Rivera,Lap chole,Card,,,,,,,,,,,Left,,,,,,",
    '1,Dr. Rivera,Lap chole,Supply,"Trocar, 5 mm",2,1,,\'=1+1,,,,,,,,,,,,',
    "1,Dr. Rivera,Lap chole,Step,Insufflate,,,,,,,,,,,,,,,,",
    "",
  ]);
});
