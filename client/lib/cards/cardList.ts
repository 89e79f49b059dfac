import { joinDetails } from "@/lib/joinDetails";
import {
  compareKeys,
  getSearchWords,
  matchesWordPrefixes,
} from "@/lib/searchText";
import type { ListSection } from "@/lib/sectionRows";

import { getCardKeys } from "./cardKeys";
import { NO_SURGEON_LABEL } from "./cardLabels";
import type { Card } from "./cardSchema";

export interface SpecialtyCount {
  key: string;
  name: string;
  count: number;
}

// A longer description belongs on the card, not in a heading.
const MAX_HEADING_GLOVE_LENGTH = 12;

// The store's maps are immutable, so all screens share one sort.
const activeCardsByMap = new WeakMap<object, readonly Card[]>();

/** Returns the cards that are not deleted, by surgeon and then by procedure. */
export function listActiveCards(
  cards: ReadonlyMap<string, Card>,
): readonly Card[] {
  const activeCards = activeCardsByMap.get(cards) ?? sortActiveCards(cards);
  activeCardsByMap.set(cards, activeCards);
  return activeCards;
}

function sortActiveCards(cards: ReadonlyMap<string, Card>): Card[] {
  return [...cards.values()]
    .filter((card) => card.deletedAt === null)
    .map((card) => ({ card, keys: getCardKeys(card) }))
    .sort(
      (first, second) =>
        compareKeys(first.keys.surgeonKey, second.keys.surgeonKey) ||
        compareKeys(first.keys.procedureKey, second.keys.procedureKey) ||
        compareKeys(first.card.id, second.card.id),
    )
    .map(({ card }) => card);
}

/** Returns the cards whose procedure or surgeon has a word that starts with each word of `query`. */
export function searchCards(cards: readonly Card[], query: string): Card[] {
  const queryWords = getSearchWords(query);
  return cards.filter((card) =>
    matchesWordPrefixes(getCardKeys(card).searchWords, queryWords),
  );
}

/** A null `specialtyKey` selects every card. */
export function filterBySpecialty(
  cards: readonly Card[],
  specialtyKey: string | null,
): readonly Card[] {
  if (specialtyKey === null) return cards;
  return cards.filter(
    (card) => getCardKeys(card).specialtyKey === specialtyKey,
  );
}

/** Returns each specialty in `cards` with its count, the most frequent first. */
export function countSpecialties(cards: readonly Card[]): SpecialtyCount[] {
  const countsByKey = new Map<string, SpecialtyCount>();
  for (const card of cards) {
    if (card.specialty === null) continue;
    const key = getCardKeys(card).specialtyKey;
    const specialty = countsByKey.get(key) ?? {
      key,
      name: card.specialty,
      count: 0,
    };
    specialty.count += 1;
    countsByKey.set(key, specialty);
  }
  return [...countsByKey.values()].sort(
    (first, second) =>
      second.count - first.count || compareKeys(first.key, second.key),
  );
}

/** Groups cards in the order of `listActiveCards` under headings such as "Dr. Rivera · Gloves 7.5". */
export function buildSurgeonSections(
  cards: readonly Card[],
): ListSection<Card>[] {
  return [...groupBySurgeon(cards).values()].map((items) => ({
    title: formatSurgeonHeading(items),
    items,
  }));
}

function groupBySurgeon(cards: readonly Card[]): Map<string, Card[]> {
  const groups = new Map<string, Card[]>();
  for (const card of cards) {
    const { surgeonKey } = getCardKeys(card);
    const group = groups.get(surgeonKey) ?? [];
    group.push(card);
    groups.set(surgeonKey, group);
  }
  return groups;
}

/** Omits the glove size when the cards disagree, because a heading must not show a wrong one. */
function formatSurgeonHeading(cards: readonly Card[]): string {
  const surgeonName = cards[0]?.surgeonName;
  if (!surgeonName) return NO_SURGEON_LABEL;
  const [gloveSize, ...otherSizes] = new Set(
    cards.flatMap((card) => card.gloveSize ?? []),
  );
  if (
    !gloveSize ||
    otherSizes.length > 0 ||
    gloveSize.length > MAX_HEADING_GLOVE_LENGTH
  )
    return surgeonName;
  return joinDetails(surgeonName, `Gloves ${gloveSize}`);
}
