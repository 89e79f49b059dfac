import { getSearchWords } from "@/lib/searchText";

const MAX_ALIAS_LENGTH = 40;

interface AliasMatch<Value> {
  value: Value;
  /** The alias's index in its list. A lower rank is a more specific name. */
  rank: number;
}

/** Returns `text` without case, accents, spacing and punctuation. */
function getAliasKey(text: string): string {
  return getSearchWords(text).join("");
}

/** Returns a function that finds a value by one of its comma-separated aliases. */
export function createAliasLookup<Value>(
  entries: readonly [value: Value, aliases: string][],
): (text: string) => AliasMatch<Value> | undefined {
  const matchesByKey = new Map<string, AliasMatch<Value>>();
  for (const [value, aliases] of entries) {
    aliases.split(",").forEach((alias, rank) => {
      matchesByKey.set(getAliasKey(alias), { value, rank });
    });
  }
  return (text) =>
    text.length > MAX_ALIAS_LENGTH
      ? undefined
      : matchesByKey.get(getAliasKey(text));
}
