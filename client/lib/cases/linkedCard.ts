import type { Card } from "@/lib/cards/cardSchema";

import type { Case, CaseDetails } from "./caseSchema";

/** Returns the card of the case, unless it is deleted or not in `cards`. */
export function findLinkedCard(
  { cardId }: Case,
  cards: ReadonlyMap<string, Card>,
): Card | undefined {
  const card = cardId ? cards.get(cardId) : undefined;
  return card?.deletedAt === null ? card : undefined;
}

/** Returns the fields that a case copies from `card`, so that its log entry outlives the card. */
export function getLinkedCardFields(
  card: Card,
): Pick<CaseDetails, "cardId" | "procedure" | "surgeonName" | "specialty"> {
  const { id, procedure, surgeonName, specialty } = card;
  return { cardId: id, procedure, surgeonName, specialty };
}
