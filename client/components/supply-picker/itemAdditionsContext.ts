import { createContext, use } from "react";

import type { ItemAdditions } from "@/hooks/useItemAdditions";

/** Reaches the rows without a render of their list. */
export const ItemAdditionsContext = createContext<ItemAdditions | null>(null);

export function useProvidedAdditions(): ItemAdditions {
  const additions = use(ItemAdditionsContext);
  if (!additions) throw new Error("ItemAdditionsContext has no provider");
  return additions;
}
