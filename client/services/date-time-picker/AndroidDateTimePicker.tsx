import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import { getDeviceLocaleSettings } from "../deviceLocaleSettings";
import type { DateTimePickerProps } from "../types";
import { mergePickedDate } from "./mergePickedDate";

/** Opens the system dialog once: reopening it on a re-render would reset the user's selection. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handlePick = useEffectEvent((picked: Date) =>
    onConfirm(mergePickedDate(value, picked, mode)),
  );
  const handleDismiss = useEffectEvent(() => onCancel());
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: getDeviceLocaleSettings().uses24HourClock,
      onValueChange: (_event, picked) => handlePick(picked),
      onDismiss: () => handleDismiss(),
      onError(error) {
        console.warn(`The ${mode} picker failed to open`, error);
        handleDismiss();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
