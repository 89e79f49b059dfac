import { StackActions, useNavigation } from "@react-navigation/native";

import type { Card } from "@/lib/cards/cardSchema";
import { RETENTION_DAYS } from "@/lib/cards/deletedCards";
import {
  deleteCard,
  duplicateCard,
  restoreCard,
  setVerifiedAt,
} from "@/stores/cardActions";
import {
  requestConfirmation,
  showToast,
  showUndoToast,
} from "@/stores/overlayStore";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

export interface CardActions {
  openDuplicate: () => void;
  markChecked: () => void;
  confirmDelete: () => void;
}

/** The actions of the card's detail screen. */
export function useCardActions(card: Card): CardActions {
  const navigation = useNavigation();
  const { haptics } = useServices();

  const openDuplicate = useExclusiveAction(async () => {
    const cardId = await duplicateCard(card);
    navigation.dispatch(StackActions.replace("CardDetail", { cardId }));
    navigation.navigate("CardEditor", { cardId });
    showToast({ message: "Duplicated. This is your own copy." });
  });

  const markChecked = useExclusiveAction(async () => {
    await setVerifiedAt(card.id, new Date().toISOString());
    haptics.playSuccess();
    showUndoToast("Marked as checked", () =>
      setVerifiedAt(card.id, card.verifiedAt),
    );
  });

  const confirmDelete = useExclusiveAction(async () => {
    const audience = card.teamId ? " for the whole team" : "";
    const isConfirmed = await requestConfirmation({
      title: "Delete this card?",
      message: `“${card.procedure}” will be removed${audience}. You can restore it from Recently deleted for ${RETENTION_DAYS} days.`,
      confirmLabel: "Delete card",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps `MissingCardScreen` out of the closing transition.
    navigation.goBack();
    await deleteCard(card.id);
    showUndoToast("Card deleted", () => restoreCard(card.id));
  });

  return { openDuplicate, markChecked, confirmDelete };
}
