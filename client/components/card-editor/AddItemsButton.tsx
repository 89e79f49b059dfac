import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/Button";
import { SupplyPickerSheet } from "@/components/supply-picker/SupplyPickerSheet";
import type { CardItem, ItemKind } from "@/lib/cards/cardSchema";
import { countAddedItems } from "@/lib/supply-library/itemAdditions";

import type { CardFormProps } from "./types";
import { updateFormItems } from "./useItemEditing";

interface AddItemsButtonProps extends CardFormProps {
  onCustomItem: (name: string, kind: ItemKind) => void;
}

/** Opens the supply picker, which is mounted ahead of the tap. */
export function AddItemsButton({
  form,
  onCustomItem,
}: AddItemsButtonProps): ReactElement {
  const items = useWatch({ control: form.control, name: "items" });
  const [itemsAtOpening, setItemsAtOpening] = useState<CardItem[] | null>(null);
  const [closeCount, setCloseCount] = useState(0);

  function closePicker(): void {
    setItemsAtOpening(null);
    setCloseCount((count) => count + 1);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label="Add items"
        onPress={() => setItemsAtOpening(items)}
      />
      <SupplyPickerSheet
        // Closing replaces the picker with a hidden one in its initial state.
        key={closeCount}
        isHidden={itemsAtOpening === null}
        items={items}
        addedCount={countAddedItems(itemsAtOpening ?? items, items)}
        onChangeItems={(update) => updateFormItems(form, update)}
        onCustomItem={onCustomItem}
        onClose={closePicker}
      />
    </>
  );
}
