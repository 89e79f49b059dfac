import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ItemList } from "@/components/cards/ItemList";
import { SectionTitle } from "@/components/SectionTitle";
import { groupItemsByKind } from "@/lib/cards/cardItems";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import { spacing } from "@/theme";

import { AddItemsButton } from "./AddItemsButton";
import { ItemSheet } from "./ItemSheet";
import type { CardFormProps } from "./types";
import { useItemEditing } from "./useItemEditing";

/** Every kind of item but medications. */
export function SupplyFields({ form }: CardFormProps): ReactElement {
  const { items, openedItem, openItem, openNewItem, closeItem } =
    useItemEditing(form);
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
      <AddItemsButton form={form} onCustomItem={openNewItem} />
      {groups.map((group) => (
        <View key={group.kind} style={styles.group}>
          <SectionTitle
            variant="overline"
            title={ITEM_KIND_LABELS[group.kind].plural}
          />
          <ItemList items={group.items} onPressItem={openItem} />
        </View>
      ))}
      {openedItem && (
        <ItemSheet cardForm={form} item={openedItem} onClose={closeItem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: -spacing.sm },
});
