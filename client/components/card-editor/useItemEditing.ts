import { useDeferredValue, useState } from "react";
import { useWatch } from "react-hook-form";

import { useServices } from "@/hooks/useServices";
import { buildCustomItem } from "@/lib/cards/cardContent";
import type { CardItem, ItemKind } from "@/lib/cards/cardSchema";

import type { CardForm } from "./types";

interface ItemEditing {
  /** Lags behind the form, so that a long list never delays a tap in a sheet. */
  items: readonly CardItem[];
  /** The item that the item sheet shows. */
  openedItem: CardItem | undefined;
  openItem: (itemId: string) => void;
  openNewItem: (name: string, kind: ItemKind) => void;
  closeItem: () => void;
}

export function updateFormItems(
  form: CardForm,
  update: (items: CardItem[]) => CardItem[],
): void {
  form.setValue("items", update(form.getValues("items")), {
    shouldDirty: true,
  });
}

export function useItemEditing(form: CardForm): ItemEditing {
  const { createId } = useServices();
  const items = useDeferredValue(
    useWatch({ control: form.control, name: "items" }),
  );
  const [openedItem, setOpenedItem] = useState<CardItem>();

  function showItemSheet(item: CardItem | undefined): void {
    // A second tap before the sheet covers the list must not swap the item under its form.
    setOpenedItem((current) => current ?? item);
  }

  function openItem(itemId: string): void {
    showItemSheet(form.getValues("items").find(({ id }) => id === itemId));
  }

  function openNewItem(name: string, kind: ItemKind): void {
    showItemSheet(buildCustomItem({ id: createId(), kind, name }));
  }

  return {
    items,
    openedItem,
    openItem,
    openNewItem,
    closeItem: () => setOpenedItem(undefined),
  };
}
