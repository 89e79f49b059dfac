import { LIMITS } from "@/lib/limits";

import { createAddition, type ItemAddition } from "./itemAdditions";
import { findLibraryMatches, type LibraryMatch } from "./searchLibrary";
import { getSearchTerms } from "./searchTerms";
import {
  interpretQuantities,
  type PhraseInterpretation,
} from "./spokenQuantities";
import { assumeSutureSize } from "./spokenSizes";

export interface SpokenItemResult {
  /** Best first. */
  candidates: ItemAddition[];
  /** "exact" has one candidate, "ambiguous" needs a choice, and "partial" matches only some words. */
  matchType: "exact" | "ambiguous" | "partial";
}

type Candidate = LibraryMatch & PhraseInterpretation;

/** Returns whether the query starts with the number of a name such as "#15 blade". */
function startsWithNamedNumber({
  item,
  query,
  isComplete,
}: Candidate): boolean {
  const [number, word] = getSearchTerms(item.name);
  return (
    isComplete &&
    item.category !== "suture" &&
    // "10 blades" can also be a quantity.
    /^(\d+) (\w+)/.exec(query)?.[0] === `${number} ${word}`
  );
}

/** The 2 of "2 Foley catheters" is a quantity, although an alias has "2-way". */
function hasNumbersInName({ item, query, isComplete }: Candidate): boolean {
  const [leadingNumber] = /^\d+(?= )/.exec(query) ?? [];
  return (
    isComplete &&
    (!leadingNumber || getSearchTerms(item.name).includes(leadingNumber))
  );
}

/** The 1010 of "1010 drape" is a product number. */
function hasValidQuantity({ quantity, isComplete }: Candidate): boolean {
  return isComplete && quantity <= LIMITS.itemQuantity;
}

function findCandidates(text: string): Candidate[] {
  const candidates = interpretQuantities(text).flatMap((interpretation) =>
    findLibraryMatches(interpretation.query, { canMatchPrefix: false }).map(
      (match) => ({
        ...match,
        ...interpretation,
      }),
    ),
  );
  return [hasValidQuantity, hasNumbersInName, startsWithNamedNumber].reduce(
    preferCandidates,
    candidates,
  );
}

/** Returns the `candidates` that satisfy `predicate`, or all of them when none does. */
function preferCandidates(
  candidates: Candidate[],
  predicate: (candidate: Candidate) => boolean,
): Candidate[] {
  return candidates.some(predicate) ? candidates.filter(predicate) : candidates;
}

function findCandidatesOfAllVariants(text: string): Candidate[] {
  const literalCandidates = findCandidates(text);
  const sutureText = assumeSutureSize(text);
  if (sutureText === text) return literalCandidates;

  const sutureCandidates = findCandidates(sutureText).filter(
    ({ item }) => item.category === "suture",
  );

  // "30 Vicryl" is 3-0 and not 30 of an unknown size, but "2 0 Vicryl" can be two of size 0.
  return [
    ...sutureCandidates,
    ...literalCandidates.filter(
      ({ item, hasSize }) => hasSize || item.category !== "suture",
    ),
  ];
}

/**
 * Rejects a suture of unspoken size or of another brand, a quantity that can be a size,
 * and a single word of conversation that occurs in an alias.
 */
function isSafeToAdd({
  item,
  query,
  hasSize,
  hasCounterpart,
  equalsAlias,
  canQuantityBeSize,
}: Candidate): boolean {
  if (item.category === "suture") return hasSize && !hasCounterpart;
  if (canQuantityBeSize && !hasSize) return false;
  const terms = getSearchTerms(query);
  return (
    equalsAlias || terms.length > 1 || terms[0] === getSearchTerms(item.name)[0]
  );
}

function findExactCandidate(candidates: Candidate[]): Candidate | undefined {
  const interpretationCount = new Set(candidates.map(({ query }) => query))
    .size;
  if (interpretationCount !== 1) return undefined;
  const bestCandidates = candidates.some(({ hasWholeName }) => hasWholeName)
    ? preferCandidates(
        candidates.filter(({ hasWholeName }) => hasWholeName),
        ({ hasSize }) => hasSize,
      )
    : preferCandidates(candidates, ({ equalsAlias }) => equalsAlias);
  return bestCandidates.length === 1
    ? bestCandidates.find(isSafeToAdd)
    : undefined;
}

/** Finds the library items that `text` can mean. It must be the output of `convertSpokenNumbers`. */
export function findSpokenItems(text: string): SpokenItemResult {
  const allCandidates = findCandidatesOfAllVariants(text);
  const completeCandidates = allCandidates
    .filter(({ isComplete }) => isComplete)
    .sort(
      (first, second) =>
        Number(second.hasWholeName) - Number(first.hasWholeName),
    );
  const toAddition = (candidate: Candidate): ItemAddition =>
    createAddition(candidate.item, candidate);

  if (completeCandidates.length === 0) {
    return { matchType: "partial", candidates: allCandidates.map(toAddition) };
  }
  const exactCandidate = findExactCandidate(completeCandidates);
  return exactCandidate
    ? { matchType: "exact", candidates: [toAddition(exactCandidate)] }
    : {
        matchType: "ambiguous",
        candidates: completeCandidates.map(toAddition),
      };
}
