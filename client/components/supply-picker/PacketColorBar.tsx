import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { findLibraryItem } from "@/lib/supply-library/libraryItems";
import { packetColors, radii } from "@/theme";

const COLORS_BY_NAME = new Map(Object.entries(packetColors));

/** The color of a suture's packet. Renders nothing for other items. */
export function PacketColorBar({
  libraryItemId,
}: {
  libraryItemId: string | null;
}): ReactElement | null {
  const backgroundColor = COLORS_BY_NAME.get(
    findLibraryItem(libraryItemId)?.packetColor ?? "",
  );
  return backgroundColor ? (
    <View style={[styles.bar, { backgroundColor }]} />
  ) : null;
}

const styles = StyleSheet.create({
  bar: { width: 6, height: 36, borderRadius: radii.pill },
});
