import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/AddButton";
import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { Button } from "@/components/Button";
import { DayAgenda } from "@/components/schedule/DayAgenda";
import { FirstSyncNotice } from "@/components/schedule/FirstSyncNotice";
import { ScheduleCalendar } from "@/components/schedule/ScheduleCalendar";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { useCasesAroundMonth } from "@/hooks/useCaseRecords";
import { useTodayKey } from "@/hooks/useTodayKey";
import type { TabRouteParams } from "@/navigation/types";

export function ScheduleScreen({
  route,
}: BottomTabScreenProps<TabRouteParams, "Schedule">): ReactElement {
  const { navigate } = useNavigation();
  const todayKey = useTodayKey();
  // Setting a route parameter for each tap would render both navigators.
  const [selectedDayKey, setSelectedDayKey] = useState(route.params?.dayKey);
  const [appliedParams, setAppliedParams] = useState(route.params);
  // A tab press clears `route.params`, which must not clear the selection.
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setSelectedDayKey(route.params.dayKey);
  }
  const dayKey = selectedDayKey ?? todayKey;
  // The calendar answers first, and the agenda follows it.
  const agendaDayKey = useDeferredValue(dayKey);
  const cases = useCasesAroundMonth(agendaDayKey);

  // Today is stored as no selection, so the screen follows the date past midnight.
  function selectDay(selectedKey: string): void {
    setSelectedDayKey(selectedKey === todayKey ? undefined : selectedKey);
  }

  return (
    <Screen>
      <TabHeader
        title="Schedule"
        trailing={
          <Button
            variant="pill"
            icon="notebook-text"
            label="Case log"
            onPress={() => navigate("CaseLog")}
          />
        }
      />
      <ScreenScrollView
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
      >
        <FirstSyncNotice />
        <AfterFirstFrame>
          <ScheduleCalendar
            cases={cases}
            selectedDayKey={dayKey}
            todayKey={todayKey}
            onSelectDay={selectDay}
          />
          <DayAgenda cases={cases} dayKey={agendaDayKey} />
        </AfterFirstFrame>
      </ScreenScrollView>
      <AddButton
        label="New case"
        onPress={() => navigate("CaseEditor", { dayKey })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
