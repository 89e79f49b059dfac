import { templateTitleSchema } from "../templateSchema";

it("drops the code units of a title that the server rejects", () => {
  expect(templateTitleSchema.parse("Lap\0 chole\ud83c")).toBe("Lap chole");
});
