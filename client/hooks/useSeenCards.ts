import { useEffect } from "react";

import { runAndReportError } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";
import {
  loadSeenVersions,
  preserveUnseenUpdates,
  pruneSeenCards,
} from "@/stores/seenCardStore";

/** Loads which team cards the user has seen, and updates that as cards change. Mount it once. */
export function useSeenCards(): void {
  useEffect(() => {
    runAndReportError(loadSeenVersions);
    return useRecordStore.subscribe(({ cards, hasLoadedCards }, previous) => {
      if (!hasLoadedCards || cards === previous.cards) return;
      runAndReportError(() => preserveUnseenUpdates(previous.cards, cards));
      runAndReportError(() => pruneSeenCards(cards));
    });
  }, []);
}
