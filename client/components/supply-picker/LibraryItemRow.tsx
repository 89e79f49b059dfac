import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { useStableCallback } from "@/hooks/useStableCallback";
import {
  createAddition,
  findCardItem,
} from "@/lib/supply-library/itemAdditions";
import type { LibraryItem } from "@/lib/supply-library/libraryItems";
import { showToast } from "@/stores/overlayStore";

import { useProvidedAdditions } from "./itemAdditionsContext";
import { PacketColorBar } from "./PacketColorBar";

interface LibraryItemRowProps {
  item: LibraryItem;
  subtitle: string;
}

function describeQuantity(item: LibraryItem, quantity: number): string {
  return `${item.name}, quantity ${quantity}`;
}

/** A tap anywhere on the row adds one. Screen readers get its buttons instead. */
export function LibraryItemRow({
  item,
  subtitle,
}: LibraryItemRowProps): ReactElement {
  const { haptics } = useServices();
  const additions = useProvidedAdditions();
  const addition = createAddition(item);
  const quantity = findCardItem(additions.items, addition)?.quantity ?? 0;

  const addOne = useStableCallback(() => {
    const limitMessage = additions.addItem(addition);
    if (limitMessage) {
      haptics.playWarning();
      showToast({ message: limitMessage, isError: true });
    } else {
      haptics.playSelection();
      announceMessage(describeQuantity(item, quantity + 1));
    }
  });

  const removeOne = useStableCallback(() => {
    haptics.playSelection();
    additions.subtractItem(addition);
    announceMessage(describeQuantity(item, quantity - 1));
  });

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={addOne}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        title={item.name}
        subtitle={subtitle}
        leading={<PacketColorBar libraryItemId={item.id} />}
        trailing={
          <View style={styles.controls}>
            {quantity > 0 && (
              <>
                <IconButton
                  icon="minus"
                  label={`Remove one ${item.name}`}
                  onPress={removeOne}
                />
                <View
                  accessible
                  role="status"
                  aria-label={describeQuantity(item, quantity)}
                >
                  <AppText
                    variant="heading"
                    isCentered
                    isTabular
                    style={styles.quantity}
                  >
                    {quantity}
                  </AppText>
                </View>
              </>
            )}
            <IconButton
              icon="plus"
              label={`Add ${item.name}`}
              variant={quantity > 0 ? "accent" : "outlined"}
              onPress={addOne}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -2,
    marginRight: -4,
  },
  quantity: { minWidth: 28 },
});
