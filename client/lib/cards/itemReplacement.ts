import { z } from "zod";

import { LIBRARY_ITEMS } from "@/lib/supply-library/libraryItems";

import { NO_DOSE_LABEL } from "./cardLabels";
import {
  type Card,
  type CardItem,
  cardItemSchema,
  type ItemKind,
} from "./cardSchema";

interface Replacement extends Pick<
  CardItem,
  "name" | "libraryItemId" | "dose"
> {
  /** Absent when each item keeps its own kind. */
  kind?: ItemKind;
}

/** Returns whether both are the same library item, or have the same name in any letter case. */
function isSameProduct(item: CardItem, target: CardItem): boolean {
  if ((item.kind === "medication") !== (target.kind === "medication"))
    return false;
  if (item.libraryItemId !== null && target.libraryItemId !== null) {
    return item.libraryItemId === target.libraryItemId;
  }
  return (
    item.name.length === target.name.length &&
    item.name.toLowerCase() === target.name.toLowerCase()
  );
}

export function findCardsWithItem(
  cards: readonly Card[],
  target: CardItem,
): Card[] {
  return cards.filter((card) =>
    card.items.some((item) => isSameProduct(item, target)),
  );
}

/** Returns the doses on `card` that replacing the medication `target` overwrites. */
export function listReplacedDoses(card: Card, target: CardItem): string[] {
  return card.items
    .filter((item) => item.kind === "medication" && isSameProduct(item, target))
    .map((item) => item.dose ?? NO_DOSE_LABEL);
}

/**
 * Replaces each match of `target`, keeping its quantity, hold and note. A dose
 * never carries over to another drug, and the new id leaves the item unpicked.
 */
export function replaceItem(
  items: readonly CardItem[],
  target: CardItem,
  replacement: Replacement,
  createId: () => string,
): CardItem[] {
  return items.map((item) =>
    isSameProduct(item, target)
      ? { ...item, ...replacement, id: createId(), labelSetId: null }
      : item,
  );
}

export const replacementFormSchema = z.object({
  name: cardItemSchema.shape.name,
  dose: cardItemSchema.shape.dose,
});

export type ReplacementForm = z.infer<typeof replacementFormSchema>;

/** Gives a supply's replacement the link and kind of the library item that has exactly its name. */
export function buildReplacement(
  target: CardItem,
  { name, dose }: ReplacementForm,
): Replacement {
  const libraryItem = LIBRARY_ITEMS.find((item) => item.name === name);
  if (!libraryItem || target.kind === "medication")
    return { name, dose, libraryItemId: null };
  return {
    name,
    dose,
    libraryItemId: libraryItem.id,
    kind: libraryItem.category,
  };
}
