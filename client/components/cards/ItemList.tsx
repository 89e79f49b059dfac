import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import type { CardItem } from "@/lib/cards/cardSchema";

import { ItemRow } from "./ItemRow";

interface ItemListProps {
  items: readonly CardItem[];
  onPressItem?: (itemId: string) => void;
}

export function ItemList({ items, onPressItem }: ItemListProps): ReactElement {
  return (
    <ListGroup>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} onPress={onPressItem} />
      ))}
    </ListGroup>
  );
}
