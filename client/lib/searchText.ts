const ASCII_PATTERN = /^[\x20-\x7e]*$/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/u;

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ß: "ss",
};

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // `normalize` is slow on Hermes, and most text does not need it.
  if (ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(/[øłđıæœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `text` into normalized words. "O'Brien" is the single word "obrien". */
export function getSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(APOSTROPHE_PATTERN, "")
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== "");
}

/** Returns whether each of `queryWords` is a prefix of one of `words`. */
export function matchesWordPrefixes(
  words: readonly string[],
  queryWords: readonly string[],
): boolean {
  return queryWords.every((queryWord) =>
    words.some((word) => word.startsWith(queryWord)),
  );
}

/** Orders two normalized keys by code unit, which is faster than `localeCompare` on Hermes. */
export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
