import {
  listNameMatches,
  type PublicEntry,
  type ReviewedMatch,
} from "./templateDraft";

export type PublishRow = { key: string } & (
  | { type: "match"; match: ReviewedMatch }
  | { type: "heading"; title: string }
  | { type: "entry"; entry: PublicEntry; isFirst: boolean; isLast: boolean }
);

/** Flattens the publish preview for a virtualized list: name matches, then each section. */
export function buildPublishRows(
  entries: readonly PublicEntry[],
): PublishRow[] {
  const matchRows = listNameMatches(entries).map((match): PublishRow => ({
    type: "match",
    key: match.key,
    match,
  }));
  const sectionRows = entries.flatMap((entry, index): PublishRow[] => {
    const { key, section } = entry;
    const isFirst = entries[index - 1]?.section !== section;
    const isLast = entries[index + 1]?.section !== section;
    const row: PublishRow = { type: "entry", key, entry, isFirst, isLast };
    return isFirst
      ? [{ type: "heading", key: section, title: section }, row]
      : [row];
  });
  return [...matchRows, ...sectionRows];
}
