import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { CheckRow } from "@/components/CheckRow";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { formatCardSize } from "@/lib/cards/cardItems";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import type { PreviewCard } from "@/lib/import/importPreview";
import {
  formatRowLocation,
  type ImportProblem,
} from "@/lib/import/importProblems";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

const SEVERITY_BADGES = {
  error: { label: "Left out", color: "danger", icon: "circle-x" },
  warning: { label: "Check", color: "warning", icon: "triangle-alert" },
} as const;

interface PreviewCardRowProps {
  card: PreviewCard;
  isSelected: boolean;
  onToggle: () => void;
}

export function PreviewCardRow({
  card: { content, isExisting },
  isSelected,
  onToggle,
}: PreviewCardRowProps): ReactElement {
  const navigation = useNavigation();
  const subtitle = joinDetails(
    content.surgeonName ?? NO_SURGEON_LABEL,
    formatCardSize(content),
  );
  return (
    <View style={styles.cardRow}>
      <View style={styles.checkbox}>
        <CheckRow
          title={content.procedure}
          subtitle={subtitle}
          isChecked={isSelected}
          onToggle={onToggle}
        >
          <BadgeRow>
            {isExisting && <Badge label="Already exists" color="info" />}
          </BadgeRow>
        </CheckRow>
      </View>
      <IconButton
        icon="eye"
        variant="plain"
        label={`View ${content.procedure}`}
        onPress={() => navigation.navigate("ImportCardPreview", { content })}
      />
    </View>
  );
}

export function ProblemRow({
  problem,
}: {
  problem: ImportProblem;
}): ReactElement {
  return (
    <ListRow
      accessible
      title={formatRowLocation(problem)}
      subtitle={problem.message}
    >
      <BadgeRow>
        <Badge {...SEVERITY_BADGES[problem.severity]} />
      </BadgeRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  cardRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
  },
  checkbox: { flex: 1 },
});
