import { createCheckpoint } from "@/lib/checkpoint";

import { readDelimitedText } from "../readDelimitedText";

async function readCells(text: string) {
  const [sheet] = await readDelimitedText(text, ",", createCheckpoint());
  return sheet?.rows.map((row) => row.cells);
}

it.each([
  ["a quoted delimiter", '"Trocar, 5 mm",2', [["Trocar, 5 mm", "2"]]],
  ["a doubled quote", '"Ace 6""",2', [['Ace 6"', "2"]]],
  [
    "an unquoted inch mark",
    'Ace 6",2\nTape 1",1',
    [
      ['Ace 6"', "2"],
      ['Tape 1"', "1"],
    ],
  ],
  [
    "a quoted line break",
    '"a\r\nb",c\r\nd,e',
    [
      ["a\r\nb", "c"],
      ["d", "e"],
    ],
  ],
  [
    "mixed line endings",
    'a,"b"\r\nc\r\nd\ne',
    [["a", "b"], ["c"], ["d"], ["e"]],
  ],
])("reads %s", async (_description, text, expected) => {
  expect(await readCells(text)).toEqual(expected);
});

it("counts empty rows in the row numbers", async () => {
  const [sheet] = await readDelimitedText(
    "a\n\n,,\nb",
    ",",
    createCheckpoint(),
  );

  expect(sheet?.rows.map((row) => row.rowNumber)).toEqual([1, 4]);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  "reads quoted rows that a chunk boundary cuts at offset %i",
  async (offset) => {
    const text = `${"x".repeat(offset + 1)}\r\n${'"a\n""b","c"\r\n'.repeat(6000)}`;

    const cells = await readCells(text);

    expect(cells?.slice(1).join(";")).toBe(
      Array(6000).fill('a\n"b,c').join(";"),
    );
  },
);

it("names the row of an unclosed quote beyond the first chunk", async () => {
  const text = `${"Lap sponge,2\n".repeat(9000)}"Big retractor,1\nGauze,2`;

  await expect(readCells(text)).rejects.toThrow(/^Row 9001: .*quotation mark/);
});

it("refuses text after a closing quote, which would swallow the next rows", async () => {
  await expect(readCells('a\n"Big" retractor,1\n"Gauze",2')).rejects.toThrow(
    /^Row 2: /,
  );
});

it("stops at a checkpoint that rejects", async () => {
  const checkpoint = jest.fn().mockRejectedValue(new Error("aborted"));

  await expect(
    readDelimitedText("Lap sponge\n".repeat(40_000), ",", checkpoint),
  ).rejects.toThrow("aborted");
  expect(checkpoint).toHaveBeenCalledTimes(1);
});
