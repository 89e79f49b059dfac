import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { PacketColorBar } from "@/components/supply-picker/PacketColorBar";
import { formatHold, isQuantityShown } from "@/lib/cards/cardItems";
import type { CardItem } from "@/lib/cards/cardSchema";

import { QuantityBadge } from "./QuantityBadge";

interface ItemRowProps {
  item: CardItem;
  onPress?: (itemId: string) => void;
}

export function ItemRow({ item, onPress }: ItemRowProps): ReactElement {
  const { id, name, dose, note, quantity, libraryItemId } = item;
  const holdLabel = formatHold(item);
  const hasQuantityBadge = isQuantityShown(item);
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
    maxWidth: "36%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
});
