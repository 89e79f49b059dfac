import { normalizeSearchText } from "./searchText";

/** Returns a key that is equal for labels that differ only in letter case, accents or spacing. */
export function toLabelKey(label: string): string {
  return normalizeSearchText(label).trim().replace(/\s+/g, " ");
}
