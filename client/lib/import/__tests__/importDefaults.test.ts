import { createImportDefaults } from "../importDefaults";

it.each([
  ["Dr. Ana Rivera.xlsx", "Dr. Ana Rivera"],
  ["Dr_Rivera_preference_cards.xlsx", "Dr Rivera"],
  ["Cards - Dr. Cardoso-Lee 2027 (1).csv", "Dr. Cardoso-Lee"],
  ["Dr preference cards.xlsx", ""],
  ["Pasted rows", ""],
])("proposes for the source %s the surgeon %j", (sourceName, expected) => {
  expect(createImportDefaults(sourceName).surgeonName).toBe(expected);
});
