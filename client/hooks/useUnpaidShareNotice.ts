import { useEffect } from "react";

import { showToast } from "@/stores/overlayStore";
import { dismissUnpaidShare, useSyncStore } from "@/stores/syncStore";

import { useShareCard } from "./useShareCard";

/** Offers the upgrade when a queued share gets a 402. That can happen mid-case, so it is only a toast. */
export function useUnpaidShareNotice(): void {
  const cardId = useSyncStore((state) => state.unpaidShareCardId);
  const startSharing = useShareCard();

  useEffect(() => {
    if (cardId === null) return;
    dismissUnpaidShare();
    showToast({
      message: "Your card wasn’t shared. Sharing needs Premium.",
      action: { label: "Upgrade", onPress: () => startSharing(cardId) },
    });
  }, [cardId, startSharing]);
}
