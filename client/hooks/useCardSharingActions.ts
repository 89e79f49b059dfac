import { useNavigation } from "@react-navigation/native";

import type { Card } from "@/lib/cards/cardSchema";
import { getCardPermissions } from "@/lib/teams/cardPermissions";
import {
  type MenuAction,
  requestConfirmation,
  showToast,
  showUndoToast,
} from "@/stores/overlayStore";
import { setCardTeam } from "@/stores/sharingActions";

import { useCardAccess } from "./useCardPermissions";
import { useShareCard } from "./useShareCard";

const UNSHARED_MESSAGE = "Card is no longer shared";

/** Returns "Share to team", "Stop sharing" or nothing, for the menu of `card`. */
export function useCardSharingActions(card: Card): MenuAction[] {
  const navigation = useNavigation();
  const access = useCardAccess();
  const startSharing = useShareCard();
  const { canEdit, canShare, canUnshare } = getCardPermissions(card, access);
  const isOwner = card.ownerId === access.userId;

  async function unshareWithUndo(): Promise<void> {
    await setCardTeam(card.id, null);
    showUndoToast(UNSHARED_MESSAGE, () => setCardTeam(card.id, card.teamId));
  }

  async function unshareAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Stop sharing this card?",
      message: isOwner
        ? "It leaves your team’s phones. Sharing it again takes Premium and the editor role."
        : "It goes back to the person who shared it, and leaves every other phone, including yours.",
      confirmLabel: "Stop sharing",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setCardTeam(card.id, null);
    showToast({ message: UNSHARED_MESSAGE });
    if (!isOwner) navigation.goBack();
  }

  if (canShare) {
    const badge = access.hasPaidPlan ? undefined : "Premium";
    return [
      {
        label: "Share to team",
        icon: "users",
        badge,
        onPress: () => startSharing(card.id),
      },
    ];
  }
  if (!canUnshare) return [];
  const canUndo = isOwner && canEdit;
  return [
    {
      label: "Stop sharing",
      icon: "lock",
      onPress: canUndo ? unshareWithUndo : unshareAfterConfirmation,
    },
  ];
}
