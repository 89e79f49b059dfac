import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, getTint, radii, useColors } from "@/theme";

import { Icon } from "./Icon";

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

/** An icon on a tinted square, for the start of a row. */
export function IconTile({
  icon,
  color = "accentText",
}: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon} color={color} />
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
