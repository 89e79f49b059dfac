import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "@/theme";

import { ListGroup } from "./ListGroup";

const TITLE_WIDTHS = ["82%", "64%", "74%", "56%"] as const;

/** Rows in outline, shown while a list loads. `label` is read by screen readers. */
export function SkeletonList({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  subtitle: { width: "38%", height: 10 },
}));
