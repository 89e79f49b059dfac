import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ItemList } from "@/components/cards/ItemList";

import { ItemSheet } from "./ItemSheet";
import type { CardFormProps } from "./types";
import { useItemEditing } from "./useItemEditing";

export function MedicationFields({ form }: CardFormProps): ReactElement {
  const { items, openedItem, openItem, openNewItem, closeItem } =
    useItemEditing(form);
  const medications = items.filter(({ kind }) => kind === "medication");
  return (
    <>
      {medications.length > 0 && (
        <ItemList items={medications} onPressItem={openItem} />
      )}
      <Button
        variant="secondary"
        icon="plus"
        label="Add medication"
        onPress={() => openNewItem("", "medication")}
      />
      {openedItem && (
        <ItemSheet cardForm={form} item={openedItem} onClose={closeItem} />
      )}
    </>
  );
}
