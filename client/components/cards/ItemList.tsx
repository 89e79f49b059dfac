import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { useStructuralSharing } from "@/hooks/useStructuralSharing";
import type { CardItem } from "@/lib/cards/cardSchema";

import { ItemRow } from "./ItemRow";

interface ItemListProps {
  items: readonly CardItem[];
  onPressItem?: (itemId: string) => void;
}

export function ItemList({ items, onPressItem }: ItemListProps): ReactElement {
  // Callers regroup the items on every change to the card.
  const stableItems = useStructuralSharing(items);
  return (
    <ListGroup>
      {stableItems.map((item) => (
        <ItemRow key={item.id} item={item} onPress={onPressItem} />
      ))}
    </ListGroup>
  );
}
