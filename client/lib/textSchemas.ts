import { z } from "zod";

// Matches NUL and lone surrogates, which pasted text can hold. Group 1 is a valid surrogate pair.
const UNSTORABLE_CODE_UNIT_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Trimmed text of at most `maxLength` characters, without the code units that the server rejects. */
export function createTextSchema(
  maxLength: number,
  tooLongMessage = `Use at most ${maxLength} characters.`,
): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CODE_UNIT_PATTERN, "$1"))
    .trim()
    .max(maxLength, tooLongMessage);
}

/** Like `createTextSchema`, and blank text fails with `emptyMessage`. */
export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Like `createTextSchema`, and blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => (text === "" ? null : text));
}
