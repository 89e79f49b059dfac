import { LIMITS } from "@/lib/limits";

import {
  LIBRARY_ITEMS,
  type LibraryCategory,
  type LibraryItem,
} from "./libraryItems";
import { getQueryTerms, type QueryTerm } from "./queryTerms";
import type { IndexedItem } from "./searchIndex";
import { isNumericTerm, isUnitTerm } from "./searchTerms";
import { assumeSutureSize, convertSpokenNumbers } from "./spokenSizes";

const MAX_PARTIAL_MATCH_COUNT = 12;
const MIN_PARTIAL_SCORE_RATIO = 0.6;
const PREFERRED_CATEGORY_BOOST = 0.2;
const NAME_COVERAGE_BOOST = 0.3;
const ALIAS_MATCH_BOOST = 0.4;
/** "Blade 10 x2". "x1" is a needle code. */
const TRAILING_COUNT_PATTERN = / [x×](?!1$)\d+$/;

export interface LibraryMatch {
  item: LibraryItem;
  libraryIndex: number;
  score: number;
  /** Each term of the query matches the item. */
  isComplete: boolean;
  /** The query contains each word of the item's name, apart from its size. */
  hasWholeName: boolean;
  /** Apart from the size, the query equals one of the item's aliases. */
  equalsAlias: boolean;
  /** The query contains the item's whole size, with or without its unit. */
  hasSize: boolean;
  hasCounterpart: boolean;
}

export interface LibrarySearchResult {
  items: LibraryItem[];
  /** No item matches each word of the query, and `items` match some of them. */
  isPartial: boolean;
}

/** Returns whether the query names a size and the item has a different one. */
function hasSizeConflict(
  indexedItem: IndexedItem,
  numericTerms: readonly QueryTerm[],
): boolean {
  const unmatchedTerms = numericTerms.filter(
    (term) => !term.postings.has(indexedItem),
  );
  if (unmatchedTerms.length === 0) return false;
  return (
    unmatchedTerms.some((term) => term.text.endsWith("-0")) ||
    (unmatchedTerms.length === numericTerms.length &&
      indexedItem.sizeTerms.some(isNumericTerm))
  );
}

function scoreItem(
  indexedItem: IndexedItem,
  terms: readonly QueryTerm[],
): LibraryMatch {
  const isInQuery = (indexTerm: string): boolean =>
    terms.some((term) => term.spellings.includes(indexTerm));
  const { item, libraryIndex, nameTerms, sizeTerms, aliasTerms } = indexedItem;
  let termScore = 0;
  let isComplete = true;
  for (const { postings } of terms) {
    const weight = postings.get(indexedItem);
    if (weight === undefined) isComplete = false;
    // A rare term says more about the item than a common one.
    else
      termScore += weight * Math.log(1 + LIBRARY_ITEMS.length / postings.size);
  }

  const matchedSizeTerms = sizeTerms.filter(isInQuery);
  const nameCoverage = nameTerms.filter(isInQuery).length / nameTerms.length;
  const equalsAlias = aliasTerms.some(
    (alias) =>
      alias.length === terms.length - matchedSizeTerms.length &&
      alias.every(isInQuery),
  );
  const boost =
    nameCoverage * NAME_COVERAGE_BOOST + (equalsAlias ? ALIAS_MATCH_BOOST : 0);
  return {
    item,
    libraryIndex,
    score: termScore * (1 + (nameCoverage === 1 && isComplete ? 1 : boost)),
    isComplete,
    hasWholeName: nameCoverage === 1,
    hasCounterpart: indexedItem.counterpartTerms.some(isInQuery),
    equalsAlias,
    hasSize:
      sizeTerms.length > 0 &&
      sizeTerms.every((term) => isUnitTerm(term) || isInQuery(term)),
  };
}

// The library lists common items first, so its order breaks ties.
function compareMatches(first: LibraryMatch, second: LibraryMatch): number {
  return second.score - first.score || first.libraryIndex - second.libraryIndex;
}

function findPartialMatches(terms: readonly QueryTerm[]): LibraryMatch[] {
  const numericTerms = terms.filter((term) => isNumericTerm(term.text));
  const indexedItems = terms
    .filter((term) => !isNumericTerm(term.text) && !isUnitTerm(term.text))
    .flatMap((term) => [...term.postings.keys()]);
  const matches: LibraryMatch[] = [];
  // An item in another size still sets the best score, so that unrelated items do not replace it.
  let bestScore = 0;
  for (const indexedItem of new Set(indexedItems)) {
    const match = scoreItem(indexedItem, terms);
    bestScore = Math.max(bestScore, match.score);
    if (!hasSizeConflict(indexedItem, numericTerms)) matches.push(match);
  }
  return matches.filter(
    (match) => match.score >= bestScore * MIN_PARTIAL_SCORE_RATIO,
  );
}

/**
 * Returns the complete matches of `query` or, when there are none, its partial matches,
 * best first. The numbers of `query` must be digits.
 */
export function findLibraryMatches(
  query: string,
  { canMatchPrefix }: { canMatchPrefix: boolean },
): LibraryMatch[] {
  const terms = getQueryTerms(query, canMatchPrefix);
  const completeMatches = [...(terms[0]?.postings.keys() ?? [])]
    .filter((indexedItem) =>
      terms.every((term) => term.postings.has(indexedItem)),
    )
    .map((indexedItem) => scoreItem(indexedItem, terms));
  const matches =
    completeMatches.length > 0 ? completeMatches : findPartialMatches(terms);
  return matches.sort(compareMatches);
}

/** Searches all categories for the typed or dictated text of the picker's search field. */
export function searchLibrary(
  text: string,
  preferredCategory?: LibraryCategory,
): LibrarySearchResult {
  const query = convertSpokenNumbers(
    text.slice(0, LIMITS.itemNameLength),
  ).replace(TRAILING_COUNT_PATTERN, "");
  const matches = [...new Set([query, assumeSutureSize(query)])].flatMap(
    (variant) => findLibraryMatches(variant, { canMatchPrefix: true }),
  );
  for (const match of matches) {
    if (match.item.category === preferredCategory)
      match.score *= 1 + PREFERRED_CATEGORY_BOOST;
  }
  matches.sort(compareMatches);
  const completeMatches = matches.filter((match) => match.isComplete);
  const isPartial = completeMatches.length === 0;
  const bestMatches = isPartial
    ? matches.slice(0, MAX_PARTIAL_MATCH_COUNT)
    : completeMatches;
  return {
    items: [...new Set(bestMatches.map((match) => match.item))],
    isPartial,
  };
}
