import type { Card, CardContent } from "@/lib/cards/cardSchema";
import {
  filterBySurgeon,
  formatProfile,
  getProfileChanges,
  matchesProfile,
} from "@/lib/cards/surgeonProfiles";
import { formatCount } from "@/lib/formatCount";
import { getCardPermissions } from "@/lib/teams/cardPermissions";
import { updateCards } from "@/stores/cardActions";
import { requestConfirmation, showUndoToast } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";

import { useCardAccess } from "./useCardPermissions";

/** Returns a function that offers an edit of gloves, hand, music or title to the surgeon's other cards. */
export function useProfileUpdateOffer(): (
  before: Card,
  after: CardContent,
) => Promise<void> {
  const access = useCardAccess();

  return async function offerProfileUpdate(before, after) {
    const changes = getProfileChanges(before, after);
    const cards = [...useRecordStore.getState().cards.values()];
    const otherCards = filterBySurgeon(cards, after.surgeonName).filter(
      (card) =>
        card.id !== before.id &&
        card.deletedAt === null &&
        !matchesProfile(card, changes) &&
        getCardPermissions(card, access).canEdit,
    );
    if (otherCards.length === 0) return;

    const cardCount = formatCount(otherCards.length, "other card");
    const isConfirmed = await requestConfirmation({
      title: `Update ${after.surgeonName}’s other cards?`,
      message: formatProfile(changes),
      confirmLabel: `Apply to ${cardCount}`,
      cancelLabel: "Only this card",
    });
    if (!isConfirmed) return;
    const undo = await updateCards(
      otherCards.map(({ id }) => id),
      () => changes,
    );
    showUndoToast(`Updated ${cardCount}`, undo);
  };
}
