import { millisecondsInDay } from "date-fns/constants";

import type { Card } from "./cardSchema";

export const RETENTION_DAYS = 30;

export interface DeletedCard {
  card: Card;
  /** Rounded up, so the last day counts as one. */
  remainingDays: number;
}

/** Returns the cards that can still be restored, the most recently deleted first. */
export function listDeletedCards(
  cards: ReadonlyMap<string, Card>,
  now: Date,
): DeletedCard[] {
  return [...cards.values()]
    .flatMap((card) =>
      card.deletedAt
        ? [{ card, ageMs: now.getTime() - Date.parse(card.deletedAt) }]
        : [],
    )
    .sort((first, second) => first.ageMs - second.ageMs)
    .map(({ card, ageMs }) => ({
      card,
      remainingDays: Math.ceil(
        RETENTION_DAYS - Math.max(ageMs, 0) / millisecondsInDay,
      ),
    }))
    .filter(({ remainingDays }) => remainingDays > 0);
}
