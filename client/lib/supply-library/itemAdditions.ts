import { formatHold } from "@/lib/cards/cardItems";
import { type CardItem, ITEM_LIMIT_MESSAGE } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { LIMITS } from "@/lib/limits";

import type { LibraryItem } from "./libraryItems";

export type ItemCounts = Pick<CardItem, "quantity" | "holdQuantity">;

/** An amount of one item that the picker adds to a card. */
export type ItemAddition = ItemCounts &
  Pick<CardItem, "kind" | "libraryItemId" | "name">;

export function createAddition(
  item: LibraryItem,
  { quantity, holdQuantity }: ItemCounts = { quantity: 1, holdQuantity: 0 },
): ItemAddition {
  return {
    kind: item.category,
    libraryItemId: item.id,
    name: item.name,
    quantity,
    holdQuantity,
  };
}

export function toCardItem(addition: ItemAddition, id: string): CardItem {
  return { ...addition, id, dose: null, note: null, labelSetId: null };
}

/** Returns the first of `items` that `addition` would increase. */
export function findCardItem(
  items: readonly CardItem[],
  addition: ItemAddition,
): CardItem | undefined {
  return items.find(
    (item) =>
      item.libraryItemId === addition.libraryItemId &&
      (addition.libraryItemId !== null || item.name === addition.name),
  );
}

/** Returns the message for the limit that `addition` would exceed, or null. */
export function findLimitMessage(
  items: readonly CardItem[],
  addition: ItemAddition,
): string | null {
  const cardItem = findCardItem(items, addition);
  if ((cardItem?.quantity ?? 0) + addition.quantity > LIMITS.itemQuantity) {
    return `A card holds at most ${LIMITS.itemQuantity} of one item.`;
  }
  if (!cardItem && items.length >= LIMITS.itemsPerCard) {
    return ITEM_LIMIT_MESSAGE;
  }
  return null;
}

/** Returns `items` with `addition`, or unchanged if it would exceed a limit. */
export function applyAddition(
  items: CardItem[],
  addition: ItemAddition,
  newItemId: string,
): CardItem[] {
  if (findLimitMessage(items, addition)) return items;
  const cardItem = findCardItem(items, addition);
  if (!cardItem) {
    return [...items, toCardItem(addition, newItemId)];
  }
  const quantity = cardItem.quantity + addition.quantity;
  const holdQuantity = cardItem.holdQuantity + addition.holdQuantity;
  return items.map((item) =>
    item === cardItem ? { ...item, quantity, holdQuantity } : item,
  );
}

/** Returns `items` without `addition`. An item whose quantity reaches zero is removed. */
export function revertAddition(
  items: CardItem[],
  addition: ItemAddition,
): CardItem[] {
  const cardItem = findCardItem(items, addition);
  return items.flatMap((item) => {
    if (item !== cardItem) return item;
    const quantity = item.quantity - addition.quantity;
    const holdQuantity = Math.min(
      quantity,
      Math.max(0, item.holdQuantity - addition.holdQuantity),
    );
    return quantity > 0 ? { ...item, quantity, holdQuantity } : [];
  });
}

/** Counts the `items` that are new or have a higher quantity than in `initialItems`. */
export function countAddedItems(
  initialItems: readonly CardItem[],
  items: readonly CardItem[],
): number {
  const initialQuantities = new Map(
    initialItems.map((item) => [item.id, item.quantity]),
  );
  return items.filter(
    (item) => item.quantity > (initialQuantities.get(item.id) ?? 0),
  ).length;
}

/** Returns the quantity, then the hold if there is one. */
export function describeCounts(counts: ItemCounts): string {
  return joinDetails(`×${counts.quantity}`, formatHold(counts));
}
