// The regions for which Unicode CLDR lists US Letter.
const LETTER_REGIONS = new Set(
  "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "),
);

/** An unknown region gets Letter, which is the shorter of the two. */
export function getPaperSize(regionCode: string | null): "letter" | "a4" {
  return regionCode === null || LETTER_REGIONS.has(regionCode)
    ? "letter"
    : "a4";
}
