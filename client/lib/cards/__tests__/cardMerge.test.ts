import {
  buildCardContent,
  buildCardItem,
  buildSteps,
} from "@test/factories/cards";

import { mergeCardContent } from "../cardMerge";

const bag = buildCardItem({ name: "Specimen bag" });
const heldBag = { ...bag, holdQuantity: 1 };
const renamedBag = { ...bag, name: "Retrieval bag" };
const clip = buildCardItem({ name: "Clip applier" });
const drain = buildCardItem({ name: "Drain" });

function mergeField(field, ...values) {
  const contents = values.map((value) => buildCardContent({ [field]: value }));
  return mergeCardContent(...contents)[field];
}

it("takes each field from the side that changed it", () => {
  const merged = mergeCardContent(
    buildCardContent(),
    buildCardContent({ notes: "Edited" }),
    buildCardContent({ music: "Jazz" }),
  );

  expect(merged).toEqual(buildCardContent({ notes: "Edited", music: "Jazz" }));
});

it.each([
  ["both additions", [bag, clip], [bag, drain], [bag, clip, drain]],
  ["an addition of both sides once", [bag, clip], [bag, clip], [bag, clip]],
  ["a change to an unedited item", [bag, clip], [heldBag], [heldBag, clip]],
  ["the removal of an unedited item", [bag, clip], [], [clip]],
  ["the edit's removal", [], [bag, drain], [drain]],
  ["the whole edited item", [renamedBag], [heldBag], [renamedBag]],
])("keeps %s", (_description, edited, current, expected) => {
  expect(mergeField("items", [bag], edited, current)).toEqual(expected);
});

it("renumbers merged steps", () => {
  const steps = mergeField(
    "steps",
    [],
    buildSteps("Prep"),
    buildSteps("Drape"),
  );

  expect(steps).toMatchObject([
    { order: 0, text: "Prep" },
    { order: 1, text: "Drape" },
  ]);
});
