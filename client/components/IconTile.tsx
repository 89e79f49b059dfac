import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, type IconName, radii, useTintStyles } from "@/theme";

import { Icon } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

/** An icon on a tinted square, for the start of a row. */
export function IconTile({
  icon,
  color = "accentText",
}: IconTileProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.tile, tintStyles[color]]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
});
