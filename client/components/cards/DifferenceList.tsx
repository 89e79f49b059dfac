import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { SectionTitle } from "@/components/SectionTitle";
import type { DifferenceSection } from "@/lib/cards/cardComparison";
import { type ColorName, spacing, useColors } from "@/theme";

interface Side {
  label: string;
  color: ColorName;
}

interface DifferenceListProps {
  sections: readonly DifferenceSection[];
  firstSide: Side;
  secondSide: Side;
}

/** Shows both versions of each field, item and step that differs. */
export function DifferenceList({
  sections,
  firstSide,
  secondSide,
}: DifferenceListProps): ReactElement[] {
  return sections.map(({ title, differences }) => (
    <Fragment key={title}>
      <SectionTitle variant="overline" title={title} />
      <ListGroup>
        {differences.map(({ key, label, first, second }) => (
          <View key={key} style={styles.difference}>
            <AppText variant="bodyStrong">{label}</AppText>
            <SideValue side={firstSide} value={first} />
            <SideValue side={secondSide} value={second} />
          </View>
        ))}
      </ListGroup>
    </Fragment>
  ));
}

function SideValue({
  side,
  value,
}: {
  side: Side;
  value: string | null;
}): ReactElement {
  const colors = useColors();
  const text = value ?? "Not on the card";
  return (
    <View
      accessible
      role="group"
      aria-label={`${side.label}: ${text}`}
      style={[styles.side, { borderColor: colors[side.color] }]}
    >
      <AppText variant="overline" color={side.color}>
        {side.label}
      </AppText>
      <AppText color={value === null ? "textMuted" : "text"}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { gap: 2, paddingLeft: spacing.md, borderLeftWidth: 3 },
});
