import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, sizes, useColors } from "@/theme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative stroke icon. The control around it carries the label. */
export function Icon({
  icon: Glyph,
  color = "text",
  size = sizes.icon,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
