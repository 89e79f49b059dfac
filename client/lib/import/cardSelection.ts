import type { PreviewCard } from "./importPreview";

/** Whether to import each card, by index: a rebuilt preview has the same cards under new ids. */
export type CardSelection = readonly boolean[];

export function selectNewCards(cards: readonly PreviewCard[]): CardSelection {
  return cards.map((card) => !card.isExisting);
}

export function toggleCard(
  selection: CardSelection,
  cardIndex: number,
): CardSelection {
  return selection.map((isSelected, index) =>
    index === cardIndex ? !isSelected : isSelected,
  );
}

export function hasSelectedExistingCard(
  selection: CardSelection,
  cards: readonly PreviewCard[],
): boolean {
  return cards.some((card, index) => card.isExisting && selection[index]);
}

/** Selects all existing cards, or none of them if some are selected. */
export function toggleExistingCards(
  selection: CardSelection,
  cards: readonly PreviewCard[],
): CardSelection {
  const shouldSelect = !hasSelectedExistingCard(selection, cards);
  return selection.map((isSelected, index) =>
    cards[index]?.isExisting ? shouldSelect : isSelected,
  );
}
