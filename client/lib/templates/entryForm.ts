import { z } from "zod";

import type { PublicEntry, TemplateDraft } from "./templateDraft";

/** The texts of one entry, by `EntryText.name`. */
type EntryValues = Record<string, string | null>;

export function getEntryValues({ texts }: PublicEntry): EntryValues {
  return Object.fromEntries(texts.map(({ name, value }) => [name, value]));
}

export function createEntrySchema({
  texts,
}: PublicEntry): z.ZodType<EntryValues, EntryValues> {
  return z.object(
    Object.fromEntries(texts.map(({ name, schema }) => [name, schema])),
  );
}

/** Returns the message for the first text of `entry` that is missing or past its limit. */
export function getEntryError({ texts }: PublicEntry): string | undefined {
  const issues = texts.flatMap(
    ({ schema, value }) => schema.safeParse(value).error?.issues ?? [],
  );
  return issues[0]?.message;
}

/** Returns only the changed texts, so that the others keep their name decisions. */
export function getEditedTexts(
  { texts }: PublicEntry,
  values: EntryValues,
): TemplateDraft["editedTexts"] {
  return Object.fromEntries(
    texts.flatMap(({ key, name, value }) => {
      const editedValue = values[name] ?? "";
      return editedValue === value ? [] : [[key, editedValue]];
    }),
  );
}
