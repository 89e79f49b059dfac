import { getSearchIndex, type Postings } from "./searchIndex";
import { getSearchTerms, isNumericTerm } from "./searchTerms";

const PREFIX_QUALITY = 0.7;
const TYPO_QUALITY = 0.6;
const MAX_TERM_COUNT = 16;
const MAX_JOINED_WORD_COUNT = 3;

export interface QueryTerm {
  text: string;
  /** The index terms that equal `text` or correct a typo in it. */
  spellings: readonly string[];
  postings: Postings;
}

/** Returns how many leading `words` spell one index term, as "liga sure" and "p d s" do. */
function countJoinedWords(words: readonly string[]): number {
  const { postingsByTerm, termsByCompound } = getSearchIndex();
  for (
    let count = Math.min(words.length, MAX_JOINED_WORD_COUNT);
    count > 1;
    count--
  ) {
    const joinedWord = words.slice(0, count).join("");
    if (
      !isNumericTerm(joinedWord) &&
      postingsByTerm.has(joinedWord) &&
      !termsByCompound.has(joinedWord)
    ) {
      return count;
    }
  }
  return 1;
}

/** Joins and splits `words` where the library spaces them differently. */
function alignWordBoundaries(words: readonly string[]): string[] {
  if (words.length === 0) return [];
  const { postingsByTerm, termsByCompound } = getSearchIndex();
  const count = countJoinedWords(words);
  const word = words.slice(0, count).join("");
  const isKnownPrefix = !postingsByTerm.atPrefix(word).keys().next().done;
  const terms = isKnownPrefix ? [word] : (termsByCompound.get(word) ?? [word]);
  return [...terms, ...alignWordBoundaries(words.slice(count))];
}

/** Returns "5" for the "5x100" of a trocar, because the library lists most items without a length. */
function removeUnlistedLength(word: string): string {
  const isUnlisted =
    isNumericTerm(word) && !getSearchIndex().postingsByTerm.has(word);
  return isUnlisted ? word.replace(/x.*/, "") : word;
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

/** Returns the nearest index terms. A short word may have one typo or two swapped letters. */
function findCorrections(word: string): string[] {
  if (word.length < 4) return [];
  const corrections = [...getSearchIndex().postingsByTerm.fuzzyGet(word, 2)]
    .filter(
      ([term, [, distance]]) =>
        !/\d/.test(term) && (distance === 1 || term[0] === word[0]),
    )
    .map(([term, [, distance]]) => ({
      term,
      distance: sortLetters(term) === sortLetters(word) ? 1 : distance,
    }));
  const maxDistance = Math.min(
    word.length < 6 ? 1 : 2,
    ...corrections.map(({ distance }) => distance),
  );
  return corrections
    .filter(({ distance }) => distance <= maxDistance)
    .map(({ term }) => term);
}

function mergePostings(
  target: Postings,
  source: Postings | undefined,
  quality: number,
): void {
  source?.forEach((weight, indexedItem) => {
    target.set(
      indexedItem,
      Math.max(weight * quality, target.get(indexedItem) ?? 0),
    );
  });
}

function expandTerm(text: string, canMatchPrefix: boolean): QueryTerm {
  const { postingsByTerm } = getSearchIndex();
  const postings: Postings = new Map(postingsByTerm.get(text));
  // Sizes and needle codes match exactly: 2 is not 2-0, and CT-1 is not CT-2.
  if (/\d/.test(text)) return { text, spellings: [text], postings };

  if (canMatchPrefix) {
    for (const prefixPostings of postingsByTerm.atPrefix(text).values()) {
      mergePostings(postings, prefixPostings, PREFIX_QUALITY);
    }
  }
  if (postings.size > 0) return { text, spellings: [text], postings };

  const spellings = findCorrections(text);
  for (const spelling of spellings) {
    mergePostings(postings, postingsByTerm.get(spelling), TYPO_QUALITY);
  }
  return { text, spellings, postings };
}

/** Returns the distinct terms of `query`, each with the items that it matches. */
export function getQueryTerms(
  query: string,
  canMatchPrefix: boolean,
): QueryTerm[] {
  const words = alignWordBoundaries(
    getSearchTerms(query).slice(0, MAX_TERM_COUNT),
  );
  return [...new Set(words.map(removeUnlistedLength))].map((word) =>
    expandTerm(word, canMatchPrefix),
  );
}
