import { emailFormSchema, extractCode } from "../signInSchemas";

it.each([
  ["123", "123"],
  ["1234 5678", "12345678"],
  [" 1234-5678\n", "12345678"],
  ["Within 10 minutes, enter 12345678.", "12345678"],
  ["123456789", "12345678"],
])("extracts the code from %p", (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

it.each(["00000000", "000"])(
  "replaces %p with a full code that is pasted after it",
  (previousCode) => {
    expect(extractCode(`${previousCode}12345678`, previousCode)).toBe(
      "12345678",
    );
  },
);

it("appends a typed digit", () => {
  expect(extractCode("12345678", "1234567")).toBe("12345678");
});

it("trims and lowercases an email address", () => {
  expect(emailFormSchema.parse({ email: " Sam@Example.org " })).toEqual({
    email: "sam@example.org",
  });
});
