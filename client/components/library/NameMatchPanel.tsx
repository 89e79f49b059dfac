import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip, type ChipOption } from "@/components/Chip";
import { Panel } from "@/components/Panel";
import {
  getMatchExcerpt,
  joinSegments,
  type NameDecision,
  type ReviewedMatch,
} from "@/lib/templates/templateDraft";
import { spacing } from "@/theme";

import { MarkedText } from "./MarkedText";

const DECISION_OPTIONS: ChipOption<NameDecision>[] = [
  { value: "replace", label: "Replace" },
  { value: "keep", label: "Keep" },
];

interface NameMatchPanelProps {
  match: ReviewedMatch;
  onDecide: (decision: NameDecision) => void;
}

export function NameMatchPanel({
  match,
  onDecide,
}: NameMatchPanelProps): ReactElement {
  const name = match.sourceText.slice(match.start, match.end);
  const originalExcerpt = joinSegments(
    getMatchExcerpt({ ...match, decision: null }),
  );
  return (
    <Panel style={styles.panel}>
      <View>
        <AppText variant="label" color="textMuted">
          {match.entryLabel}
        </AppText>
        <MarkedText segments={getMatchExcerpt(match)} />
      </View>
      <View role="radiogroup" aria-label={name} style={styles.choices}>
        {DECISION_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            accessibilityLabel={`${label} ${name} in “${originalExcerpt}”`}
            isSelected={match.decision === value}
            onPress={() => onDecide(value)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm, paddingVertical: spacing.md },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
