/** Joins the parts that are present: "OR 3 · Dr. Rivera". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
