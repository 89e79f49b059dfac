import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import type { TaskProgress } from "@/hooks/useLongTask";
import { spacing } from "@/theme";

interface TaskProgressViewProps {
  progress: TaskProgress;
  onCancel: () => void;
}

export function TaskProgressView({
  progress: { label, fraction, canCancel },
  onCancel,
}: TaskProgressViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="section" isCentered>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
      <AppText color="textMuted" isCentered isTabular>
        {Math.round(fraction * 100)}%
      </AppText>
      {canCancel && (
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
