import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import type { WorkflowStep } from "@/lib/cards/cardSchema";
import { createThemedStyles, radii, spacing } from "@/theme";

export function StepList({
  steps,
}: {
  steps: readonly WorkflowStep[];
}): ReactElement {
  const styles = useStyles();
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <View
          key={step.id}
          accessible
          role="group"
          aria-label={`Step ${index + 1}: ${step.text}`}
          style={styles.row}
        >
          <View style={styles.number}>
            <AppText variant="detailStrong" isCentered isTabular>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step.text}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: 28,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, paddingTop: 3 },
}));
