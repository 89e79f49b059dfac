import { format, isValid, parse } from "date-fns";
import { type ReactElement, useState } from "react";

import { mergePickedDate } from "@/services/date-time-picker/mergePickedDate";
import { PickerFrame } from "@/services/date-time-picker/PickerFrame";
import type { DateTimePickerProps } from "@/services/types";
import { radii, spacing, textStyles, useColors } from "@/theme";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const picked = parse(text, INPUT_FORMATS[mode], value);
  return (
    <PickerFrame
      title={title}
      canConfirm={isValid(picked)}
      onConfirm={() => onConfirm(mergePickedDate(value, picked, mode))}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          alignSelf: "stretch",
          padding: spacing.lg,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: radii.field,
          background: colors.background,
          color: colors.text,
          fontFamily: textStyles.title.fontFamily,
          fontSize: textStyles.title.fontSize,
        }}
      />
    </PickerFrame>
  );
}
