import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { CardItem } from "@/lib/cards/cardSchema";
import type { Case } from "@/lib/cases/caseSchema";
import { saveCaseReview } from "@/stores/caseActions";
import { showToast } from "@/stores/overlayStore";

import { useExclusiveAction } from "./useExclusiveAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { useServices } from "./useServices";

interface CaseReview {
  unusedItemIds: readonly string[];
  toggleItem: (itemId: string) => void;
  /** Stores the review and leaves the screen. */
  saveReview: () => void;
}

/** Holds the unsaved selection of a post-case review of `items`. */
export function useCaseReview(
  surgicalCase: Case,
  items: readonly CardItem[],
): CaseReview {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState(surgicalCase.unusedItemIds);
  const itemIds = items.map(({ id }) => id);
  const unusedItemIds = itemIds.filter((id) => selectedIds.includes(id));
  const allowLeave = useLeaveGuard({
    hasChanges: itemIds.some(
      (id) =>
        selectedIds.includes(id) !== surgicalCase.unusedItemIds.includes(id),
    ),
    message: "The items you marked will not be saved.",
  });

  const saveReview = useExclusiveAction(async () => {
    await saveCaseReview(surgicalCase.id, unusedItemIds);
    haptics.playSuccess();
    allowLeave();
    navigation.goBack();
    showToast({ message: "Review saved" });
  });

  function toggleItem(itemId: string): void {
    setSelectedIds((ids) =>
      ids.includes(itemId)
        ? ids.filter((id) => id !== itemId)
        : [...ids, itemId],
    );
  }

  return { unusedItemIds, toggleItem, saveReview };
}
