import {
  compareKeys,
  getSearchWords,
  matchesWordPrefixes,
} from "@/lib/searchText";

import { getCardKeys } from "./cardKeys";
import { NO_SURGEON_LABEL } from "./cardLabels";
import type { Card } from "./cardSchema";

export interface SpecialtyCount {
  key: string;
  name: string;
  count: number;
}

export type CardListRow =
  | { type: "surgeon"; key: string; name: string; gloveSize: string | null }
  | {
      type: "card";
      key: string;
      card: Card;
      isFirst: boolean;
      isLast: boolean;
    };

/** Returns the cards that are not deleted, by surgeon and then by procedure. */
export function listActiveCards(cards: ReadonlyMap<string, Card>): Card[] {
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

/** Flattens cards in the order of `listActiveCards` into surgeon headings and card rows. */
export function buildCardListRows(cards: readonly Card[]): CardListRow[] {
  return [...groupBySurgeon(cards)].flatMap(
    ([surgeonKey, group]): CardListRow[] => [
      {
        type: "surgeon",
        key: `surgeon:${surgeonKey}`,
        name: group[0]?.surgeonName ?? NO_SURGEON_LABEL,
        gloveSize: surgeonKey === "" ? null : findSharedGloveSize(group),
      },
      ...group.map((card, index) => ({
        type: "card" as const,
        key: card.id,
        card,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ],
  );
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

/** Returns null when the cards disagree, because a heading must not show the wrong size. */
function findSharedGloveSize(cards: readonly Card[]): string | null {
  const gloveSizes = new Set(
    cards.map((card) => card.gloveSize).filter(Boolean),
  );
  const [gloveSize = null] = gloveSizes;
  return gloveSizes.size === 1 ? gloveSize : null;
}
