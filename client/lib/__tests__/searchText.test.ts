import { getSearchWords, matchesWordPrefixes } from "../searchText";

function matchesQuery(text, query) {
  return matchesWordPrefixes(getSearchWords(text), getSearchWords(query));
}

it.each([
  ["Laparoscopic cholecystectomy", "lap chole"],
  ["Laparoscopic cholecystectomy", "CHOLE LAP"],
  ["Dr. Núñez", "nunez"],
  ["Dr. Nunez", "núñez"],
  ["Dr. Sørensen", "soren"],
  ["Dr. O’Brien", "o'brien"],
  ["Femoral-tibial bypass", "tib"],
  ["Д-р Иванова", "иван"],
])("matches %p with the query %p", (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it("does not match inside a word", () => {
  expect(matchesQuery("Free flap", "lap")).toBe(false);
});

it("requires every query word", () => {
  expect(matchesQuery("Laparoscopic appendectomy", "lap chole")).toBe(false);
});
