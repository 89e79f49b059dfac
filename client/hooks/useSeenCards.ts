import { useEffect } from "react";

import { runAndReportError } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";
import { loadSeenVersions, pruneSeenCards } from "@/stores/seenCardStore";

/** Loads which team cards the user has seen, and prunes them as cards leave. Mount it once. */
export function useSeenCards(): void {
  useEffect(() => {
    runAndReportError(loadSeenVersions);
    return useRecordStore.subscribe(({ cards, hasLoadedCards }, previous) => {
      if (hasLoadedCards && cards !== previous.cards)
        runAndReportError(() => pruneSeenCards(cards));
    });
  }, []);
}
