import { Activity, type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Panel } from "@/components/Panel";
import { Touchable } from "@/components/Touchable";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";
import { useStableCallback } from "@/hooks/useStableCallback";
import { parseDayKey } from "@/lib/cases/calendarDays";
import {
  addPeriods,
  type CalendarUnit,
  getPeriodStartKey,
  selectDayInPeriod,
} from "@/lib/cases/calendarPeriod";
import { sizes, spacing } from "@/theme";

import { CalendarGrid, type DaySelectionProps } from "./CalendarGrid";

const SWIPE_DISTANCE = 24;
/** In a narrower window, "September 2027" does not fit beside the buttons. */
const MIN_WIDTH_FOR_LONG_MONTH = 360;

/** Shows the month or the week of `selectedDayKey`. A short screen starts on the week, to leave room for the cases. */
export function ScheduleCalendar(props: DaySelectionProps): ReactElement {
  const { selectedDayKey, todayKey, onSelectDay } = props;
  const { firstWeekday } = useServices().getLocaleSettings();
  const isShortScreen = useIsShortScreen();
  const [chosenUnit, setChosenUnit] = useState<CalendarUnit>();
  const unit = chosenUnit ?? (isShortScreen ? "week" : "month");
  const startKey = getPeriodStartKey(selectedDayKey, unit, firstWeekday);
  // React renders the adjacent periods while it is idle, so a page turn only reveals one.
  const deferredStartKey = useDeferredValue(startKey);
  const adjacentKeys = [-1, 0, 1].map((offset) =>
    addPeriods(deferredStartKey, unit, offset),
  );
  const periodKeys = adjacentKeys.includes(startKey)
    ? adjacentKeys
    : [startKey];

  const changePeriod = useStableCallback((offset: number) =>
    onSelectDay(selectDayInPeriod(startKey, unit, offset, todayKey)),
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) changePeriod(translationX < 0 ? 1 : -1);
    });

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <UnitToggle
          dayKey={selectedDayKey}
          unit={unit}
          onChange={setChosenUnit}
        />
        <View style={styles.buttons}>
          <Button
            variant="link"
            label="Today"
            onPress={() => onSelectDay(todayKey)}
          />
          <IconButton
            icon="chevron-left"
            label={`Previous ${unit}`}
            variant="plain"
            onPress={() => changePeriod(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={`Next ${unit}`}
            variant="plain"
            onPress={() => changePeriod(1)}
          />
        </View>
      </View>
      <GestureDetector gesture={swipe}>
        <View role="radiogroup" aria-label="Day" collapsable={false}>
          {periodKeys.map((periodKey) => (
            <View key={periodKey} aria-hidden={periodKey !== startKey}>
              <Activity mode={periodKey === startKey ? "visible" : "hidden"}>
                <CalendarGrid {...props} unit={unit} startKey={periodKey} />
              </Activity>
            </View>
          ))}
        </View>
      </GestureDetector>
    </Panel>
  );
}

interface UnitToggleProps {
  dayKey: string;
  unit: CalendarUnit;
  onChange: (unit: CalendarUnit) => void;
}

function UnitToggle({ dayKey, unit, onChange }: UnitToggleProps): ReactElement {
  const { formatMonth, formatShortMonthYear } = useDateFormat();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LONG_MONTH;
  const day = parseDayKey(dayKey);
  const otherUnit = unit === "month" ? "week" : "month";
  return (
    <Touchable
      aria-label={`${formatMonth(day)}, show ${otherUnit}`}
      onPress={() => onChange(otherUnit)}
      style={styles.toggle}
    >
      <AppText variant="heading" style={styles.month}>
        {isNarrow ? formatShortMonthYear(day) : formatMonth(day)}
      </AppText>
      <Icon
        name={unit === "month" ? "chevron-up" : "chevron-down"}
        color="textMuted"
        size="sm"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
  },
  toggle: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  month: { flexShrink: 1 },
  buttons: { flexDirection: "row", alignItems: "center" },
});
