import {
  buildCardContent,
  buildCardItem,
  buildSteps,
} from "@test/factories/cards";

import { buildDuplicateContent } from "../cardContent";
import { cardFormSchema, unlinkRenamedItem } from "../cardForm";

it.each([
  ["a blank procedure", { procedure: "  " }, "Enter the procedure."],
  ["no surgeon", { surgeonName: null }, "Enter the surgeon."],
  ["a blank surgeon", { surgeonName: " " }, "Enter the surgeon."],
  ["long notes", { notes: "x".repeat(5001) }, "Use at most 5000 characters."],
  [
    "a long step",
    { steps: buildSteps("x".repeat(501)) },
    "Use at most 500 characters.",
  ],
  [
    "more held than listed",
    { items: [buildCardItem({ holdQuantity: 2 })] },
    "Hold cannot be more than the quantity.",
  ],
  [
    "301 items",
    { items: Array.from({ length: 301 }, () => buildCardItem()) },
    "A card holds at most 300 items.",
  ],
])("rejects a card with %s", (_name, overrides, expectedMessage) => {
  const { error } = cardFormSchema.safeParse(buildCardContent(overrides));

  expect(error.issues).toMatchObject([{ message: expectedMessage }]);
});

it("drops blank steps and renumbers the rest", () => {
  const { steps } = cardFormSchema.parse(
    buildCardContent({ steps: buildSteps("Prep", " ", "Drape") }),
  );

  expect(steps).toMatchObject([
    { order: 0, text: "Prep" },
    { order: 1, text: "Drape" },
  ]);
});

it("unlinks a renamed item from its label", () => {
  const item = buildCardItem({ name: "Lidocaine 2%", labelSetId: "set-id" });

  expect(unlinkRenamedItem(item, "Lidocaine 1%").labelSetId).toBeNull();
});

it("keeps a duplicate's procedure within the limit", () => {
  const procedure = "x".repeat(120);

  expect(buildDuplicateContent(buildCardContent({ procedure })).procedure).toBe(
    procedure,
  );
});
