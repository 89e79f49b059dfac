import { mergePickedDate } from "../mergePickedDate";

const value = new Date(2027, 0, 31, 8, 15, 42);
const picked = new Date(2028, 1, 29, 23, 5, 7);

it("keeps the time when a date is picked", () => {
  expect(mergePickedDate(value, picked, "date")).toEqual(
    new Date(2028, 1, 29, 8, 15, 42),
  );
});

it("keeps the day and drops the seconds when a time is picked", () => {
  expect(mergePickedDate(value, picked, "time")).toEqual(
    new Date(2027, 0, 31, 23, 5),
  );
});
