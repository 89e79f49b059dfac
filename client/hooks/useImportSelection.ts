import { useState } from "react";

import type { PreviewCard } from "@/lib/import/importPreview";

export interface ImportSelection {
  selectedCards: PreviewCard[];
  hasSelectedExisting: boolean;
  isSelected: (card: PreviewCard, index: number) => boolean;
  toggleCard: (card: PreviewCard, index: number) => void;
  toggleExistingCards: () => void;
}

/** Tracks which of `cards` to import. New cards start selected, and existing ones do not. */
export function useImportSelection(
  cards: readonly PreviewCard[],
): ImportSelection {
  // By index, because a rebuilt preview has the same cards under new ids.
  const [overrides, setOverrides] = useState<ReadonlyMap<number, boolean>>(
    new Map(),
  );
  const isSelected = (card: PreviewCard, index: number) =>
    overrides.get(index) ?? !card.isExisting;
  const selectedCards = cards.filter(isSelected);
  const hasSelectedExisting = selectedCards.some((card) => card.isExisting);

  function addOverrides(entries: [index: number, isSelected: boolean][]): void {
    setOverrides((current) => new Map([...current, ...entries]));
  }

  return {
    selectedCards,
    hasSelectedExisting,
    isSelected,
    toggleCard: (card, index) =>
      addOverrides([[index, !isSelected(card, index)]]),
    toggleExistingCards: () =>
      addOverrides(
        cards.flatMap((card, index) =>
          card.isExisting ? [[index, !hasSelectedExisting]] : [],
        ),
      ),
  };
}
