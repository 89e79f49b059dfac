import { format, parse } from "date-fns";
import { type ReactElement, useState } from "react";
import { Button, TextInput, View } from "react-native";

import { mergePickedDate } from "@/services/date-time-picker/mergePickedDate";
import type { DateTimePickerProps } from "@/services/types";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Takes "yyyy-MM-dd" or "HH:mm" in a text input labelled `title`, then a press on "Done". */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  return (
    <View testID="date-time-picker">
      <TextInput aria-label={title} value={text} onChangeText={setText} />
      <Button title="Cancel" accessibilityLabel="Cancel" onPress={onCancel} />
      <Button
        title="Done"
        accessibilityLabel="Done"
        onPress={() =>
          onConfirm(
            mergePickedDate(
              value,
              parse(text, INPUT_FORMATS[mode], value),
              mode,
            ),
          )
        }
      />
    </View>
  );
}
