import { createTextSchema } from "../textSchemas";

it.each(["Ja\0zz", "Jazz \ud83c", "Ja\udfb7zz"])(
  "drops the code unit of %j that the server rejects",
  (text) => {
    expect(createTextSchema(10).parse(text)).toBe("Jazz");
  },
);

it("keeps surrogate pairs", () => {
  expect(createTextSchema(10).parse("Jazz 🎷")).toBe("Jazz 🎷");
});
