import { format, isValid, parse } from "date-fns";
import { type ReactElement, useState } from "react";
import { Button, Modal } from "react-native";

import { mergePickedDate } from "@/services/mergePickedDate";
import type { DateTimePickerProps } from "@/services/types";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const picked = parse(text, INPUT_FORMATS[mode], value);
  return (
    <Modal
      testID="date-time-picker"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Button title="Cancel" onPress={onCancel} />
      <Button
        title="Done"
        disabled={!isValid(picked)}
        onPress={() => onConfirm(mergePickedDate(value, picked, mode))}
      />
    </Modal>
  );
}
