import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { announceMessage } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Completes the buttons' labels: "Increase quantity". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** Receives the step, so that rapid taps can update from current state. */
  onStep: (step: 1 | -1) => void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onStep,
}: StepperProps): ReactElement {
  const { haptics } = useServices();

  function handleStep(step: 1 | -1): void {
    haptics.playSelection();
    announceMessage(`${label} ${value + step}`);
    onStep(step);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => handleStep(-1)}
      />
      <AppText variant="heading" isCentered isTabular style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 36 },
});
