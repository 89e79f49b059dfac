import type { Card } from "@/lib/cards/cardSchema";

import type { CaseDetails } from "./caseSchema";

/** Returns the fields that a case copies from `card`, so that its log entry outlives the card. */
export function getLinkedCardFields(
  card: Card,
): Pick<CaseDetails, "cardId" | "procedure" | "surgeonName" | "specialty"> {
  const { id, procedure, surgeonName, specialty } = card;
  return { cardId: id, procedure, surgeonName, specialty };
}
