import type { Card } from "@/lib/cards/cardSchema";
import { useRecordStore } from "@/stores/recordStore";

/** Returns undefined for a card that is deleted or not on this phone. */
export function useCard(cardId: string | null | undefined): Card | undefined {
  const card = useRecordStore((state) =>
    cardId ? state.cards.get(cardId) : undefined,
  );
  return card?.deletedAt === null ? card : undefined;
}
