import { toLabelKey } from "./labelKey";

/** Returns the first spelling of each label, ignoring letter case, accents and spacing. */
export function listDistinctLabels(
  labels: readonly (string | null)[],
): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of new Set(labels)) {
    if (!label) continue;
    const key = toLabelKey(label);
    if (!labelsByKey.has(key)) labelsByKey.set(key, label);
  }
  return [...labelsByKey.values()];
}
