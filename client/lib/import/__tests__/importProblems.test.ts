import { previewFile } from "@test/importFile";

const FIRST_ROWS =
  "Title\n\nProcedure,Item,Qty,Kind,Hand\nHernia,Mesh,1,Supply,Left-handed\n";

it.each([
  ["no item name", "Hernia,,2", "The row has no item name."],
  [
    "a quantity of 0",
    "Hernia,Gauze,0",
    "“Gauze” has none to open and none on hold.",
  ],
  [
    "a long name",
    `Hernia,${"x".repeat(201)}`,
    "Item: Use at most 200 characters.",
  ],
  [
    "a long step",
    `Hernia,${"x".repeat(501)},,Step`,
    "Step: Use at most 500 characters.",
  ],
  [
    "a long procedure",
    `${"x".repeat(121)},Gauze`,
    "Procedure: Use at most 120 characters.",
  ],
  [
    "an unknown hand",
    "Hernia,,,,up",
    "Hand “up” isn’t left, right or ambidextrous.",
  ],
  ["a second hand", "Hernia,,,,R", "Hand “R” differs from an earlier row"],
  [
    "an extra cell",
    "Hernia,,,,,stray",
    "“stray” is in a column with no header",
  ],
  ["a footer", "Printed on Monday", "It has no items."],
])(
  "reports a row with %s, and keeps the other rows",
  async (_description, row, message) => {
    const { contents, problems } = await previewFile(FIRST_ROWS + row);

    expect(problems).toMatchObject([{ rowNumber: 5, severity: "error" }]);
    expect(problems[0]?.message).toContain(message);
    expect(contents).toMatchObject([
      { hand: "left", items: [{ name: "Mesh" }], steps: [] },
    ]);
  },
);

it("keeps an unreadable quantity in the item's note", async () => {
  const { contents, problems } = await previewFile(
    "Procedure,Item,Qty,Notes\nHernia,Gauze,2 boxes,Moist",
  );

  expect(contents).toMatchObject([
    { items: [{ quantity: 1, note: "Moist – Quantity: 2 boxes" }] },
  ]);
  expect(problems).toMatchObject([{ rowNumber: 2, severity: "warning" }]);
});

it("reports once that Quantity may or may not include the held count", async () => {
  const { problems } = await previewFile(
    "Procedure,Item,Qty,Hold\nHernia,Mesh,1,0\nHernia,Gauze,10,1\nHernia,Tape,2,1",
  );

  expect(problems).toMatchObject([
    {
      rowNumber: 3,
      message: expect.stringContaining("9 to open and 1 on hold"),
    },
  ]);
});

it.each([
  [
    "two versions of a card",
    "Hernia,Mesh,old\nHernia,Mesh,new",
    "lists “Mesh” twice",
  ],
  ["several items in a cell", 'Hernia,"Mesh\nPlug"', "several lines"],
])("warns of %s", async (_description, rows, message) => {
  const { problems } = await previewFile(`Procedure,Item,Version\n${rows}`);

  expect(problems).toMatchObject([
    { severity: "warning", message: expect.stringContaining(message) },
  ]);
});

it("reports an unknown kind once", async () => {
  const { problems } = await previewFile(
    "Procedure,Item,Category\nHernia,Gauze,Misc\nHernia,Tape,Misc",
  );

  expect(problems).toMatchObject([{ rowNumber: 2, severity: "warning" }]);
});

it.each([
  ["Supply", 300],
  ["Step", 100],
])("leaves out a whole card with too many %s rows", async (kind, limit) => {
  const csv = `Procedure,Kind,Item\n${`Full,${kind},a\n`.repeat(limit)}${`Over,${kind},a\n`.repeat(limit + 1)}`;

  const { contents, problems } = await previewFile(csv);

  expect(contents).toMatchObject([{ procedure: "Full" }]);
  expect(problems.at(-1)?.message).toContain(`a card holds at most ${limit}`);
});
