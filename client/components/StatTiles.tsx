import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { Panel } from "./Panel";

const MAX_FIGURE_LENGTH = 12;

interface StatTilesProps {
  tiles: readonly { label: string; value: string }[];
}

/** A row of labelled values. A tile grows with its value, and the row wraps. */
export function StatTiles({ tiles }: StatTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Panel
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <AppText variant="overline" color="textMuted">
            {label}
          </AppText>
          <AppText
            variant={value.length > MAX_FIGURE_LENGTH ? "heading" : "figure"}
          >
            {value}
          </AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: "100%",
    gap: spacing.xs,
    padding: spacing.md,
  },
});
