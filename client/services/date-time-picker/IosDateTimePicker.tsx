import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";

import { useActiveColorScheme, useColors } from "@/theme";

import type { DateTimePickerProps } from "../types";
import { mergePickedDate } from "./mergePickedDate";
import { PickerFrame } from "./PickerFrame";

export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [picked, setPicked] = useState(value);
  return (
    <PickerFrame
      title={title}
      onConfirm={() => onConfirm(mergePickedDate(value, picked, mode))}
      onCancel={onCancel}
    >
      <DateTimePicker
        testID="native-picker"
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={picked}
        accentColor={colors.accentText}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setPicked(date)}
      />
    </PickerFrame>
  );
}
