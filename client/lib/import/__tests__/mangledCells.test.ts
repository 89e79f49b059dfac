import type { RowValues } from "../importFields";
import { checkMangledCells } from "../mangledCells";

function checkRow(rowValues: RowValues, shouldRestoreSizes = true) {
  const messages: string[] = [];
  const result = checkMangledCells(
    rowValues,
    shouldRestoreSizes,
    (_severity, message) => messages.push(message),
  );
  return { ...result, messages };
}

it.each([
  ["Mar-00", "3-0"],
  ["1-Feb-00", "2-0"],
  ["Mrz 00", "3-0"],
  ["avr.-00", "4-0"],
  ["October 1, 2000", "10-0"],
  ["4/1/2000", "4-0"],
  ["01/04/2000", "4-0"],
  ["01.05.00", "5-0"],
  ["2000-06-01", "6-0"],
  ["2000-06-01 00:00:00", "6-0"],
  ["36586", "3-0"],
])("restores the size %s to %s", (size, expected) => {
  expect(checkRow({ size }).values).toEqual({ size: expected });
});

it("flags a mangled size and leaves it as it is by default", () => {
  expect(checkRow({ size: "Mar-00" }, false)).toEqual({
    values: { size: "Mar-00" },
    mangledSizeCount: 1,
    messages: [expect.stringContaining("the suture size 3-0")],
  });
});

it.each([
  [{ size: "2-Jan" }, "turned into a date"],
  [{ note: "#NAME?" }, "error from a spreadsheet formula"],
  [{ dose: "50 \uFFFDg" }, "garbled"],
  [{ dose: "50 Âµg" }, "garbled"],
])("flags %j without changing it", (values, expected) => {
  expect(checkRow(values)).toMatchObject({
    values,
    messages: [expect.stringContaining(expected)],
  });
});

it.each([
  { size: "3-0" },
  { size: "3/0" },
  { size: "1/2" },
  { name: "36586" },
  { name: "Mayo 00" },
  { name: "Marcaine 2000" },
  { note: "2027-01-04" },
])("does not flag %j", (values) => {
  expect(checkRow(values).messages).toEqual([]);
});
