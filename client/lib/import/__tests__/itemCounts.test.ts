import { readItemCounts } from "../itemCounts";

it.each([
  [{}, 1, 0],
  [{ quantity: "3" }, 3, 0],
  [{ quantity: "x3" }, 3, 0],
  [{ quantity: "3 EA" }, 3, 0],
  [{ quantity: "3,00" }, 3, 0],
  [{ quantity: "3", hold: "1" }, 3, 1],
  [{ quantity: "3", hold: "Yes" }, 3, 3],
  [{ quantity: "3", hold: "FALSE" }, 3, 0],
  [{ quantity: "3", hold: "-" }, 3, 0],
  [{ quantity: "3", hold: "Open" }, 3, 0],
  [{ quantity: "3", hold: "Hold" }, 3, 3],
  [{ quantity: "3", open: "x" }, 3, 0],
  [{ quantity: "3", open: "no" }, 3, 3],
  [{ quantity: "3", open: "1" }, 3, 2],
  [{ quantity: "0", prn: "2" }, 2, 2],
  [{ quantity: "PRN" }, 1, 1],
  [{ open: "2", prn: "1" }, 3, 1],
  [{ open: "2", hold: "1", prn: "1" }, 4, 2],
  [{ open: "0", hold: "y" }, 1, 1],
  [{ open: "yes", hold: "2" }, 3, 2],
  [{ hold: "2" }, 2, 2],
  [{ open: "0", hold: "0" }, 0, 0],
])("reads %j as %i with %i on hold", (values, quantity, holdQuantity) => {
  expect(readItemCounts(values)).toEqual({ quantity, holdQuantity });
});

it.each([
  [{ quantity: "1-2" }, 1, "can’t be read as a count"],
  [{ quantity: "1.5" }, 1, "can’t be read as a count"],
  [{ quantity: "1.000" }, 1, "can’t be read as a count"],
  [{ quantity: "2", hold: "maybe" }, 2, "can’t be read as a count"],
  [{ open: "0", hold: "ask" }, 1, "can’t be read as a count"],
  [{ quantity: "150" }, 99, "is over the limit of 99"],
  [{ quantity: "1", hold: "2" }, 2, "doesn’t add up"],
  [{ quantity: "5", open: "1", hold: "1" }, 2, "doesn’t add up"],
  [{ quantity: "3", open: "x", hold: "x" }, 3, "doesn’t say how many to hold"],
])("reads %j as %i and reports that it %s", (values, quantity, reason) => {
  expect(readItemCounts(values)).toMatchObject({
    quantity,
    problem: { reason },
  });
});
