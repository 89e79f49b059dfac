import { getInitials } from "../profile";

it.each([
  ["Sam J. Lee", "SL"],
  ["  émile ", "É"],
  ["𠮷田 花子", "𠮷花"],
  ["", ""],
])("returns the initials of %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
