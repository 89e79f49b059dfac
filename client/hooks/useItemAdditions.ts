import type { CardItem } from "@/lib/cards/cardSchema";
import {
  applyAddition,
  findLimitMessage,
  type ItemAddition,
  revertAddition,
} from "@/lib/supply-library/itemAdditions";

import { useRecordRecentItem } from "./useRecentItems";
import { useServices } from "./useServices";

export type ChangeItems = (update: (items: CardItem[]) => CardItem[]) => void;

export interface ItemAdditions {
  items: readonly CardItem[];
  /** Returns null, or the message of the limit that refused `addition`. */
  addItem: (addition: ItemAddition) => string | null;
  subtractItem: (addition: ItemAddition) => void;
}

/** Connects the picker's taps and phrases to a card's `items`. */
export function useItemAdditions(
  items: readonly CardItem[],
  onChangeItems: ChangeItems,
): ItemAdditions {
  const { createId } = useServices();
  const recordRecentItem = useRecordRecentItem();

  function addItem(addition: ItemAddition): string | null {
    const limitMessage = findLimitMessage(items, addition);
    if (limitMessage) return limitMessage;
    const newItemId = createId();
    onChangeItems((current) => applyAddition(current, addition, newItemId));
    if (addition.libraryItemId) recordRecentItem(addition.libraryItemId);
    return null;
  }

  function subtractItem(addition: ItemAddition): void {
    onChangeItems((current) => revertAddition(current, addition));
  }

  return { items, addItem, subtractItem };
}
