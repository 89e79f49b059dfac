import { ApiError } from "@/api/errors";
import { StorageError } from "@/storage/errors";

import { getErrorMessage } from "../errorMessages";

it.each([
  [{ status: null, code: "network_error" }, "No connection"],
  [{ status: 401, code: "expired_code" }, "code has expired"],
  [{ status: 401, code: "unauthorized" }, "Sign in again"],
  [
    { status: 429, code: "rate_limited", retryAfterSeconds: 61 },
    "in 2 minutes",
  ],
  [{ status: 502, code: "http_error" }, "server is having trouble"],
])("describes the API error %j", (details, expectedText) => {
  expect(getErrorMessage(new ApiError({ message: "", ...details }))).toContain(
    expectedText,
  );
});

it("tells the user to free storage after a failed write", () => {
  expect(getErrorMessage(new StorageError("write", "SQLITE_FULL"))).toContain(
    "Free up some storage",
  );
});

it("hides the message of an unexpected error", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe(
    "Something went wrong. Try again.",
  );
});
