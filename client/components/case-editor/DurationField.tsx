import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { TextField } from "@/components/TextField";
import type { CaseFormControl } from "@/hooks/useCaseForm";
import { useCaseRecords } from "@/hooks/useCaseRecords";
import { DURATION_PRESETS_MIN } from "@/lib/cases/caseForm";
import { suggestDuration } from "@/lib/cases/caseHistory";
import { formatCount } from "@/lib/formatCount";
import { formatDuration } from "@/lib/formatDuration";
import { spacing } from "@/theme";

const PRESET_OPTIONS = DURATION_PRESETS_MIN.map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes),
}));

export function DurationField({
  control,
}: {
  control: CaseFormControl;
}): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "durationMin" });
  const cardId = useWatch({ control, name: "cardId" });
  const records = useCaseRecords();
  const median = cardId ? suggestDuration(records, cardId) : null;
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Duration in minutes"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      <ChipBar
        label="Duration presets"
        options={PRESET_OPTIONS}
        value={value}
        onChange={onChange}
      />
      {median && (
        <Button
          variant="link"
          icon="timer"
          label={`Your median: ${formatDuration(median.durationMin)} (${formatCount(median.caseCount, "case")})`}
          onPress={() => onChange(String(median.durationMin))}
          style={styles.median}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  median: { justifyContent: "flex-start" },
});
