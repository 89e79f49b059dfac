import fc from "fast-check";

import { escapeFormulas, unescapeFormulas } from "../formulaEscaping";

const textArbitrary = fc.string({
  unit: fc.constantFrom(..."=+-@'\";\t\r\n a"),
});

it.each([
  ["=SUM(A1)", "'=SUM(A1)"],
  ["+/- drain", "'+/- drain"],
  ["-20 °C", "'-20 °C"],
  ["@bedside", "'@bedside"],
  ["a;=1+1", "a;'=1+1"],
  ["3-0 Vicryl", "3-0 Vicryl"],
  ["'Big' clamp", "'Big' clamp"],
])("writes %j as %j", (text, expected) => {
  expect(escapeFormulas(text)).toBe(expected);
});

it("leaves no formula at the start of any part that a spreadsheet could split off", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const part of escapeFormulas(text).split(/[;\t\r\n]/)) {
        expect(part).not.toMatch(/^[" ]*[=+\-@]/);
      }
    }),
    { numRuns: 1000 },
  );
});

it("restores any text", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeFormulas(escapeFormulas(text))).toBe(text);
    }),
    { numRuns: 1000 },
  );
});
