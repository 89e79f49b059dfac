import { normalizeSearchText } from "@/lib/searchText";

import { NEEDLE_CODES } from "./libraryItems";

const UNIT_SPELLINGS = {
  mm: "mm|millimet(?:er|re)s?",
  cm: "cm|centimet(?:er|re)s?",
  ml: "mls?|ccs?|millilit(?:er|re)s?",
  fr: "fr?|french",
  gauge: "ga?(?!-?\\d)|gauge",
  inch: "in|inch(?:es)?",
  degree: "deg|degrees?",
  micron: "microns?",
};
const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(
  ([unit, spellings]) =>
    [unit, new RegExp(`(\\d)[ -]?(?:${spellings})\\b`, "g")] as const,
);
const UNITS = new Set(Object.keys(UNIT_SPELLINGS));

const STOP_WORDS = new Set(
  "a an and or the of on in for with w x number size each ea".split(" "),
);

const SYNONYMS = new Map([
  ["three", "3"],
  ["lg", "large"],
  ["sm", "small"],
  ["xlarge", "xl"],
]);

/** Matches "CT-1" as "ct1", "ct 1" or "c.t. 1", but not in "CT 1-0" or "CT 1.5". */
const NEEDLE_CODE_PATTERN = new RegExp(
  `\\b(?:${[...NEEDLE_CODES]
    .sort((first, second) => second.length - first.length)
    .map((code) =>
      code
        .toLowerCase()
        .match(/[a-z]|\d+/g)
        ?.join("\\.?[ -]?"),
    )
    .join("|")})\\b(?![-/.]\\d)`,
  "g",
);

const SUTURE_SIZE_PATTERN = /(?<![\d.])(\d{1,2})[-/][0o](?![a-z\d]|\.\d)/g;
const DIMENSION_SEPARATOR_PATTERN = /(\d)(?: ?in(?:ch)?)? *(?:x|by) *(?=\d)/g;
const TERM_PATTERN = /\d+-0|\d+(?:[./x]\d+)*(?:[a-w]\b)?|\p{L}[\p{L}\d]*/gu;

/** Removes the separators inside each needle code of the lower-case `text`. */
export function joinNeedleCodes(text: string): string {
  return text.replace(NEEDLE_CODE_PATTERN, (code) =>
    code.replace(/[ .-]/g, ""),
  );
}

function normalizeSizes(text: string): string {
  const textWithSizes = text
    .replace(/(\d) ?["”″]/g, "$1 inch ")
    .replace(/°/g, " degree ")
    .replace(/\bno\.? ?(?=\d)/g, "")
    .replace(/(?<![\d.])(\d) ?(?:l|lit(?:er|re)s?)\b(?![ -]hook)/g, "$1000 ml")
    .replace(/(^| )\.(?=\d)/g, "$10.")
    .replace(/(\d)[ -]1\/2\b/g, "$1.5")
    .replace(SUTURE_SIZE_PATTERN, (_match, count: string) =>
      count === "1" ? " 0, " : ` ${count}-0, `,
    )
    .replace(DIMENSION_SEPARATOR_PATTERN, "$1x");
  return UNIT_PATTERNS.reduce(
    (result, [unit, pattern]) => result.replace(pattern, `$1 ${unit}`),
    textWithSizes,
  );
}

function removePluralSuffix(word: string): string {
  if (word.length <= 3) return word;
  return word.replace(/(ch|sh|x|ss)es$|([^s])s$/, "$1$2");
}

/** Splits an item's text or a query into terms, so that equivalent spellings are equal. */
export function getSearchTerms(text: string): string[] {
  const plainText = normalizeSearchText(text)
    .replace(/['’]/g, "")
    .replace(/[‐-―]/g, "-")
    .replace(/×/g, "x")
    .replace(/\b(?:extra|x)[ -]large\b/g, "xl")
    .replace(/\b([a-z])(?: ?& ?| and )([a-z])\b/g, "$1n$2");
  const sizedText = /\d/.test(plainText)
    ? normalizeSizes(plainText)
    : plainText;
  const words = joinNeedleCodes(sizedText).match(TERM_PATTERN) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  // On its own, "for" is the start of "forceps".
  return (contentWords.length > 0 ? contentWords : words).map(
    (word) => SYNONYMS.get(word) ?? removePluralSuffix(word),
  );
}

export function isNumericTerm(term: string): boolean {
  return /^\d/.test(term);
}

export function isUnitTerm(term: string): boolean {
  return UNITS.has(term);
}
