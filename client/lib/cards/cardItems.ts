import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";

import {
  type CardContent,
  type CardItem,
  ITEM_KINDS,
  type ItemKind,
} from "./cardSchema";

export interface ItemGroup {
  kind: ItemKind;
  items: CardItem[];
}

/** Returns the non-empty groups, in the order of `ITEM_KINDS`. */
export function groupItemsByKind(items: readonly CardItem[]): ItemGroup[] {
  return ITEM_KINDS.map((kind) => ({
    kind,
    items: items.filter((item) => item.kind === kind),
  })).filter((group) => group.items.length > 0);
}

/** Returns "2 open · 1 hold". A partly held item counts as both. */
export function formatOpenAndHold(items: readonly CardItem[]): string {
  const openCount = items.filter(
    (item) => item.holdQuantity < item.quantity,
  ).length;
  const holdCount = items.filter((item) => item.holdQuantity > 0).length;
  return joinDetails(
    openCount > 0 && `${openCount} open`,
    holdCount > 0 && `${holdCount} hold`,
  );
}

/** Returns "Hold" when all of the item is held, "Hold 1" when part is, and otherwise null. */
export function formatHold({
  quantity,
  holdQuantity,
}: Pick<CardItem, "quantity" | "holdQuantity">): string | null {
  if (holdQuantity === 0) return null;
  return holdQuantity === quantity ? "Hold" : `Hold ${holdQuantity}`;
}

/** Returns "22 items · 9 steps". */
export function formatCardSize({ items, steps }: CardContent): string {
  return joinDetails(
    formatCount(items.length, "item"),
    steps.length > 0 && formatCount(steps.length, "step"),
  );
}

/** Returns false for a single medication: beside a dose, "×1" reads as "give once". */
export function isQuantityShown({ kind, quantity }: CardItem): boolean {
  return kind !== "medication" || quantity > 1;
}
