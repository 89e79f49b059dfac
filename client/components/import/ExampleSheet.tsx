import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createThemedStyles, radii, spacing } from "@/theme";

const EXAMPLE_ROWS = [
  ["Item", "Open", "Hold"],
  ["Trocar, 5 mm", "3", "1"],
  ["4-0 Monocryl", "2", ""],
  ["Specimen bag", "", "1"],
];

/** A drawing of a spreadsheet in the form that the import reads. */
export function ExampleSheet(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="An example sheet with the columns Item, Open and Hold"
      style={styles.sheet}
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 && styles.headerRow]}
        >
          {cells.map((text, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, columnIndex > 0 && styles.countCell]}
            >
              <AppText
                variant={rowIndex === 0 ? "label" : "detail"}
                color={rowIndex === 0 ? "text" : "textMuted"}
              >
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.surfaceRaised },
  cell: { flex: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  countCell: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: 0,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
