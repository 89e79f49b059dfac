import { getSearchWords } from "@/lib/searchText";

const HONORIFICS = [
  "dr",
  "doctor",
  "prof",
  "professor",
  "mr",
  "mrs",
  "ms",
  "miss",
];
const SUFFIXES = [
  "md",
  "phd",
  "facs",
  "frcs",
  "dpm",
  "dds",
  "dmd",
  "jr",
  "sr",
  "ii",
  "iii",
];
// Do is also a surname, so it counts as a degree only after a comma.
const OSTEOPATHIC_DEGREE_PATTERN = /,\s*DO\b/;

// Includes the apostrophe of "O'Brien", but not a possessive ending.
const CASED_WORD_PATTERN =
  /[\p{Lu}\p{Ll}](?:[\p{Lu}\p{Ll}\p{M}]|['’](?=\p{L}{2}))*/gu;
// Each part of a run such as "DrKelly" or "KellyTray".
const CAPITALIZED_PART_PATTERN = /\p{Lu}[\p{Ll}\p{M}]+/gu;
const CASELESS_WORD_PATTERN = /\p{Lo}[\p{Lo}\p{Lm}\p{M}]*/gu;
// "Dr. " or "Dr. M. ", at the end of the text before a name.
const NAME_PREFIX_PATTERN = new RegExp(
  `\\b(?:${HONORIFICS.join("|")})\\b\\.? *(?:[a-z]\\b\\.? *)*$`,
  "i",
);
// A space, a hyphen or a middle initial between two words of one name.
const NAME_GAP_PATTERN = /^(?:[ -]?| [a-z]\.? )$/i;
const SENTENCE_START_PATTERN = /(?:^|[.!?\n])\s*$/;
const ARTICLE_PATTERN = /\b(?:the|a) +$/i;

interface TextRange {
  start: number;
  end: number;
}

export interface NameMatch extends TextRange {
  /** Neutral words that fit the sentence in place of the name. */
  replacement: string;
}

/**
 * Returns a function that finds each word of `surgeonName` in a text, ignoring case and
 * accents. Adjacent words and their honorific, as in "Dr. Ana Kelly", are one match.
 */
export function createNameMatcher(
  surgeonName: string,
): (text: string) => NameMatch[] {
  const nameWords = getSearchWords(
    surgeonName.replace(OSTEOPATHIC_DEGREE_PATTERN, ""),
  ).filter((word) => !HONORIFICS.includes(word) && !SUFFIXES.includes(word));
  // Scripts without letter case often have no spaces either, so these match as substrings.
  const caselessPatterns = (surgeonName.match(CASELESS_WORD_PATTERN) ?? []).map(
    (word) => new RegExp(word, "g"),
  );

  return function findNameMatches(text) {
    const ranges = [
      ...[CASED_WORD_PATTERN, CAPITALIZED_PART_PATTERN]
        .flatMap((pattern) => findRanges(text, pattern))
        .filter((range) => isNameWord(text, range, nameWords)),
      ...caselessPatterns.flatMap((pattern) => findRanges(text, pattern)),
    ].sort((first, second) => first.start - second.start);

    return joinFullNames(text, ranges).map((range) => ({
      ...range,
      replacement: getReplacement(text.slice(0, range.start)),
    }));
  };
}

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findHonorificIndex(
  text: string,
  nameRange: TextRange,
): number | undefined {
  return NAME_PREFIX_PATTERN.exec(text.slice(0, nameRange.start))?.index;
}

function isNameWord(
  text: string,
  range: TextRange,
  nameWords: readonly string[],
): boolean {
  const [word = ""] = getSearchWords(text.slice(range.start, range.end));
  if (word.length > 1) {
    return nameWords.some(
      (nameWord) =>
        word === nameWord || (nameWord.length > 2 && word === `${nameWord}s`),
    );
  }
  // An initial identifies the surgeon only in a form such as "Dr. K".
  return (
    nameWords.some((nameWord) => nameWord.startsWith(word)) &&
    findHonorificIndex(text, range) !== undefined
  );
}

/** Extends each range over its honorific, and merges ranges that then touch or overlap. */
function joinFullNames(
  text: string,
  ranges: readonly TextRange[],
): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    const start = findHonorificIndex(text, range) ?? range.start;
    if (previous && NAME_GAP_PATTERN.test(text.slice(previous.end, start))) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({ start, end: range.end });
    }
  }
  return mergedRanges;
}

function getReplacement(precedingText: string): string {
  if (SENTENCE_START_PATTERN.test(precedingText)) return "Surgeon";
  return ARTICLE_PATTERN.test(precedingText) ? "surgeon" : "the surgeon";
}
