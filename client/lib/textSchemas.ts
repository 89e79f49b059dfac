import { z } from "zod";

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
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
