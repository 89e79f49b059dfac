import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ItemList } from "@/components/cards/ItemList";
import { SectionTitle } from "@/components/SectionTitle";
import { SupplyPickerSheet } from "@/components/supply-picker/SupplyPickerSheet";
import { groupItemsByKind } from "@/lib/cards/cardItems";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import type { ItemKind } from "@/lib/cards/cardSchema";
import { spacing } from "@/theme";

import { ItemSheet } from "./ItemSheet";
import type { CardFormProps } from "./types";
import { updateFormItems, useItemEditing } from "./useItemEditing";

/** Every kind of item but medications. */
export function SupplyFields({ form }: CardFormProps): ReactElement {
  const { items, openedItem, openItem, openNewItem, closeItem } =
    useItemEditing(form);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const groups = groupItemsByKind(items).filter(
    ({ kind }) => kind !== "medication",
  );
  return (
    <>
      {groups.length === 0 && (
        <AppText variant="detail" color="textMuted">
          Sutures, supplies, instruments, equipment, positioning aids, drapes,
          dressings and implants.
        </AppText>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add items"
        onPress={() => setIsPickerOpen(true)}
      />
      {groups.map((group) => (
        <View key={group.kind} style={styles.group}>
          <SectionTitle
            variant="overline"
            title={ITEM_KIND_LABELS[group.kind].plural}
          />
          <ItemList items={group.items} onPressItem={openItem} />
        </View>
      ))}
      {isPickerOpen && (
        <FormSupplyPicker
          form={form}
          onCustomItem={openNewItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {openedItem && (
        <ItemSheet cardForm={form} item={openedItem} onClose={closeItem} />
      )}
    </>
  );
}

interface FormSupplyPickerProps extends CardFormProps {
  onCustomItem: (name: string, kind: ItemKind) => void;
  onClose: () => void;
}

function FormSupplyPicker({
  form,
  ...pickerProps
}: FormSupplyPickerProps): ReactElement {
  const items = useWatch({ control: form.control, name: "items" });
  return (
    <SupplyPickerSheet
      initialKind={null}
      items={items}
      onChangeItems={(update) => updateFormItems(form, update)}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: -spacing.sm },
});
