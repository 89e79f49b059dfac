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

it("trims and lowercases an email address", () => {
  expect(emailFormSchema.parse({ email: " Sam@Example.org " })).toEqual({
    email: "sam@example.org",
  });
});
