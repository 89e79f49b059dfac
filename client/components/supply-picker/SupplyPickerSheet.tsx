import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/Sheet";
import { type ChangeItems, useItemAdditions } from "@/hooks/useItemAdditions";
import { useRecentItemIds } from "@/hooks/useRecentItems";
import type { CardItem, ItemKind } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { countAddedItems } from "@/lib/supply-library/itemAdditions";

import { HandsFreeView } from "./HandsFreeView";
import { LibraryBrowser } from "./LibraryBrowser";

interface SupplyPickerSheetProps {
  /** Null opens on the recent items. */
  initialKind: ItemKind | null;
  items: readonly CardItem[];
  onChangeItems: ChangeItems;
  onCustomItem: (name: string, kind: ItemKind) => void;
  onClose: () => void;
}

/** Adds library items to a card, by tap or by voice. */
export function SupplyPickerSheet({
  initialKind,
  items,
  onChangeItems,
  onCustomItem,
  onClose,
}: SupplyPickerSheetProps): ReactElement {
  const [initialItems] = useState(items);
  const [isHandsFree, setIsHandsFree] = useState(false);
  const additions = useItemAdditions(items, onChangeItems);
  const recentIds = useRecentItemIds();
  const addedCount = countAddedItems(initialItems, items);

  return (
    <Sheet
      isFullHeight
      title="Add items"
      closeLabel={joinDetails("Done", addedCount > 0 && `${addedCount} added`)}
      onClose={onClose}
    >
      {isHandsFree && (
        <HandsFreeView
          additions={additions}
          onBrowse={() => setIsHandsFree(false)}
          onDone={onClose}
        />
      )}
      {!isHandsFree && recentIds && (
        <LibraryBrowser
          initialKind={initialKind}
          latestRecentIds={recentIds}
          additions={additions}
          onCustomItem={onCustomItem}
          onStartHandsFree={() => setIsHandsFree(true)}
        />
      )}
    </Sheet>
  );
}
