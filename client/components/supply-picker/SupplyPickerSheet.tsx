import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/Sheet";
import { type ChangeItems, useItemAdditions } from "@/hooks/useItemAdditions";
import { useCanMountOffscreen } from "@/hooks/useMountStages";
import { useRecentItemIds } from "@/hooks/useRecentItems";
import type { CardItem, ItemKind } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";

import { HandsFreeView } from "./HandsFreeView";
import { LibraryBrowser } from "./LibraryBrowser";

interface SupplyPickerSheetProps {
  isHidden: boolean;
  items: readonly CardItem[];
  addedCount: number;
  onChangeItems: ChangeItems;
  onCustomItem: (name: string, kind: ItemKind) => void;
  onClose: () => void;
}

/** Adds library items to a card, by tap or by voice. */
export function SupplyPickerSheet({
  isHidden,
  items,
  addedCount,
  onChangeItems,
  onCustomItem,
  onClose,
}: SupplyPickerSheetProps): ReactElement | null {
  const [isHandsFree, setIsHandsFree] = useState(false);
  const additions = useItemAdditions(items, onChangeItems);
  const recentIds = useRecentItemIds();
  const canMountOffscreen = useCanMountOffscreen();
  if (isHidden && !canMountOffscreen) return null;

  return (
    <Sheet
      isFullHeight
      isHidden={isHidden}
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
          latestRecentIds={recentIds}
          additions={additions}
          onCustomItem={onCustomItem}
          onStartHandsFree={() => setIsHandsFree(true)}
        />
      )}
    </Sheet>
  );
}
