/** Returns the median rounded to an integer, or null when `values` is empty. */
export function getRoundedMedian(values: readonly number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  if (lower === undefined || upper === undefined) return null;
  return Math.round((lower + upper) / 2);
}
