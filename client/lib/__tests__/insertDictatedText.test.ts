import { insertDictatedText } from "../insertDictatedText";

it.each([
  ["", null, "Supine", "Supine"],
  ["Supine.", null, "Arms tucked", "Supine. Arms tucked"],
  ["Supine\n", null, "Arms tucked", "Supine\nArms tucked"],
  ["tucked", { start: 0, end: 0 }, "Arms", "Arms tucked"],
  ["Left tucked", { start: 4, end: 4 }, "arm", "Left arm tucked"],
  ["Left arm out", { start: 0, end: 4 }, "Right", "Right arm out"],
  ["Prep ().", { start: 6, end: 6 }, "twice", "Prep (twice)."],
  ["Supine", null, ", arms out", "Supine, arms out"],
  ["Dilute 1", null, ".5 mL", "Dilute 1 .5 mL"],
  ["", null, "thirty mL", "thirty mL"],
  ["Short", { start: 20, end: 20 }, "text", "Short text"],
])(
  "inserts into %j at %j the phrase %j",
  (text, selection, phrase, expectedText) => {
    expect(insertDictatedText(text, selection, phrase).text).toBe(expectedText);
  },
);

it("puts the cursor after the phrase", () => {
  expect(
    insertDictatedText("Left tucked", { start: 4, end: 4 }, "arm").cursorIndex,
  ).toBe(8);
});
