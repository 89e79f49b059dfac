import {
  applyPickStatus,
  buildPickList,
  getPickProgress,
} from "@/lib/pick-lists/pickList";
import { buildCardItem } from "@test/factories/cards";

const trocar = buildCardItem({ name: "Trocar", quantity: 3, holdQuantity: 1 });
const tray = buildCardItem({ name: "Minor tray", kind: "instrument" });
const heldTray = { ...tray, holdQuantity: 1 };
const pickedTray = applyPickStatus(
  {},
  { item: tray, section: "open" },
  "picked",
);

it("splits items into Open and Hold lines in the card's order", () => {
  const lines = buildPickList([trocar, tray], {});

  expect(
    lines.map((line) => [line.section, line.item.name, line.quantity]),
  ).toEqual([
    ["open", "Minor tray", 1],
    ["open", "Trocar", 2],
    ["hold", "Trocar", 1],
  ]);
});

it("keeps separate statuses for the Open and Hold lines of an item", () => {
  const statuses = applyPickStatus(
    {},
    { item: trocar, section: "hold" },
    "missing",
  );

  expect(buildPickList([trocar], statuses).map(({ status }) => status)).toEqual(
    [null, "missing"],
  );
});

it("keeps a status when the item is renamed and another is added", () => {
  const lines = buildPickList(
    [trocar, { ...tray, name: "Major tray" }],
    pickedTray,
  );

  expect(getPickProgress(lines)).toEqual({
    totalCount: 3,
    pickedCount: 1,
    missingCount: 0,
  });
});

it("does not count the status of an item removed from the card", () => {
  expect(getPickProgress(buildPickList([trocar], pickedTray)).pickedCount).toBe(
    0,
  );
});

it("keeps a status when the item moves from Open to Hold", () => {
  expect(buildPickList([heldTray], pickedTray)).toMatchObject([
    { section: "hold", status: "picked" },
  ]);
});

it("clears a status that was set before the item moved", () => {
  expect(
    applyPickStatus(pickedTray, { item: heldTray, section: "hold" }, null),
  ).toEqual({});
});

it("stays missing when a missing Open line merges into a picked Hold line", () => {
  const lines = buildPickList([{ ...trocar, holdQuantity: trocar.quantity }], {
    [`${trocar.id}:open`]: "missing",
    [`${trocar.id}:hold`]: "picked",
  });

  expect(lines).toMatchObject([{ quantity: 3, status: "missing" }]);
});
