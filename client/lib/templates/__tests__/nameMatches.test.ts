import { createNameMatcher } from "../nameMatches";

function findMatchedTexts(surgeonName, text) {
  return createNameMatcher(surgeonName)(text).map(({ start, end }) =>
    text.slice(start, end),
  );
}

it.each([
  ["the surname alone", "Dr. Ana Kelly", "Kelly clamp", ["Kelly"]],
  [
    "the full name as one match",
    "Dr. Ana Kelly",
    "Call Dr. Ana M. Kelly first",
    ["Dr. Ana M. Kelly"],
  ],
  [
    "an honorific that the card lacks",
    "Kelly",
    "Ask Doctor Kelly",
    ["Doctor Kelly"],
  ],
  [
    "an initial before the surname",
    "Ana Kelly",
    "Per Dr. A. Kelly",
    ["Dr. A. Kelly"],
  ],
  [
    "an initial after an honorific",
    "Dr. Kelly",
    "Dr. K wants a K wire",
    ["Dr. K"],
  ],
  [
    "a possessive",
    "Dr. Rivera",
    "Rivera's tray, Riveras loupes",
    ["Rivera", "Riveras"],
  ],
  ["another case and no accents", "Dr. Muñoz", "MUNOZ TRAY", ["MUNOZ"]],
  ["a combining accent", "Dr. Muñoz", "Mun\u0303oz tray", ["Mun\u0303oz"]],
  [
    "an apostrophe in the name",
    "Dr. O'Brien",
    "O’Brien's set, OBrien",
    ["O’Brien", "OBrien"],
  ],
  [
    "a hyphenated name",
    "Dr. Smith-Jones",
    "Smith-Jones or Jones",
    ["Smith-Jones", "Jones"],
  ],
  ["a name joined to a number", "Dr. Rivera", "Tray RIVERA2", ["RIVERA"]],
  ["a name joined to its honorific", "Dr. Kelly", "DrKelly tray", ["DrKelly"]],
  [
    "a name joined to another word",
    "Dr. Rivera",
    "RiveraTray, LapRivera",
    ["Rivera", "Rivera"],
  ],
  ["a name in a contraction", "Dr. Rivera", "Rivera'll close", ["Rivera"]],
  ["a name with an inner capital", "Dr. McKay", "McKay set", ["McKay"]],
  ["a name written surname first", "Rivera, Ana", "Ana Rivera", ["Ana Rivera"]],
  ["the surname Do", "Anh Do", "Page Dr. Do", ["Dr. Do"]],
  ["a name in a script without spaces", "田中", "田中先生のトレー", ["田中"]],
  [
    "each sentence separately",
    "Dr. Kelly",
    "Ask Kelly. Kelly clamp next.",
    ["Kelly", "Kelly"],
  ],
])("matches %s", (_description, surgeonName, text, expected) => {
  expect(findMatchedTexts(surgeonName, text)).toEqual(expected);
});

it.each([
  ["part of a longer word", "Dr. Li", "Lidocaine and a light"],
  ["an honorific alone", "Dr. Kelly", "Ask the doctor or Dr. Shah"],
  ["a degree", "Ana Kelly, DO", "Do not open"],
  ["an initial alone", "A. Kelly", "Open tray A as needed"],
  ["anything for a card without a surgeon", "", "Dr. K wants a Kelly clamp"],
])("does not match %s", (_description, surgeonName, text) => {
  expect(findMatchedTexts(surgeonName, text)).toEqual([]);
});

it.each([
  ["Dr. Kelly closes", "Surgeon"],
  ["Irrigate. Kelly closes", "Surgeon"],
  ["Call Dr. Kelly", "the surgeon"],
  ["Open the Kelly tray", "surgeon"],
])("fits the replacement into %j", (text, expected) => {
  expect(createNameMatcher("Dr. Kelly")(text)).toMatchObject([
    { replacement: expected },
  ]);
});
