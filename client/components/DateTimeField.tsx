import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { useDateFormat } from "@/hooks/useDateFormat";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  value: Date;
  /** Receives `value` with only its day, or only its time, replaced. */
  onChange: (value: Date) => void;
}

/** A labelled value that opens the platform's date or time picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = mode === "date" ? formatDate(value) : formatTime(value);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[styles.box, fieldProps.error !== undefined && styles.invalid]}
      >
        <Icon
          name={mode === "date" ? "calendar-days" : "clock"}
          color="textMuted"
        />
        <AppText isTabular style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { flexShrink: 1 },
}));
