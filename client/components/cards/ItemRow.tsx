import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { PacketColorBar } from "@/components/supply-picker/PacketColorBar";
import { formatHold } from "@/lib/cards/cardItems";
import type { CardItem } from "@/lib/cards/cardSchema";

import { QuantityBadge } from "./QuantityBadge";

interface ItemRowProps {
  item: CardItem;
  onPress?: (itemId: string) => void;
}

export function ItemRow({ item, onPress }: ItemRowProps): ReactElement {
  const { id, kind, name, dose, note, quantity, libraryItemId } = item;
  const holdLabel = formatHold(item);
  // Beside a dose, "×1" would read as "give once".
  const hasQuantityBadge = kind !== "medication" || quantity > 1;
  const spokenParts = [name, dose, `quantity ${quantity}`, holdLabel, note];
  return (
    <ListRow
      accessible
      role={onPress ? "button" : "group"}
      aria-label={spokenParts.filter(Boolean).join(", ")}
      title={name}
      leading={<PacketColorBar libraryItemId={libraryItemId} />}
      trailing={
        <View style={styles.badges}>
          {holdLabel !== null && <Badge label={holdLabel} color="info" />}
          {hasQuantityBadge && <QuantityBadge quantity={quantity} />}
        </View>
      }
      onPress={onPress && (() => onPress(id))}
    >
      {dose !== null && <AppText>{dose}</AppText>}
      {note !== null && (
        <AppText variant="detail" color="textMuted">
          {note}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: "48%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
});
