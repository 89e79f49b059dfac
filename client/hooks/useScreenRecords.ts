import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { type RecordState, useRecordStore } from "@/stores/recordStore";

const COVERED_UPDATE_DELAY_MS = 500;

/** Like `useRecordStore`, but a covered screen updates later, so that the focused one paints first. */
export function useScreenRecords<Value>(
  selectValue: (state: RecordState) => Value,
): Value {
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function flushChanges(): void {
        clearTimeout(timer);
        timer = undefined;
        onChange();
      }
      const removeFocusListener = navigation.addListener("focus", flushChanges);
      const unsubscribeFromStore = useRecordStore.subscribe(() => {
        if (navigation.isFocused()) flushChanges();
        else if (timer === undefined)
          timer = setTimeout(flushChanges, COVERED_UPDATE_DELAY_MS);
      });
      return () => {
        clearTimeout(timer);
        removeFocusListener();
        unsubscribeFromStore();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () =>
    selectValue(useRecordStore.getState()),
  );
}
