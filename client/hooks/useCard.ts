import type { Card } from "@/lib/cards/cardSchema";

import { useScreenRecords } from "./useScreenRecords";

/** Returns undefined for a card that is deleted or not on this phone. */
export function useCard(cardId: string | null | undefined): Card | undefined {
  const card = useScreenRecords((state) =>
    cardId ? state.cards.get(cardId) : undefined,
  );
  return card?.deletedAt === null ? card : undefined;
}
