import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { daysInWeek } from "date-fns/constants";
import { isSameMonth } from "date-fns/isSameMonth";
import { setDay } from "date-fns/setDay";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Panel } from "@/components/Panel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useServices } from "@/hooks/useServices";
import {
  countCasesInMonth,
  parseDayKey,
  toDayKey,
} from "@/lib/cases/calendarDays";
import { formatCount } from "@/lib/formatCount";
import { useRecordStore } from "@/stores/recordStore";
import { spacing } from "@/theme";

import {
  CALENDAR_MAX_FONT_SCALE,
  CalendarDay,
  type DayMarking,
} from "./CalendarDay";

const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
};
const SWIPE_DISTANCE = 24;

interface MonthCalendarProps {
  selectedDayKey: string;
  todayKey: string;
  onSelectDay: (dayKey: string) => void;
}

/** Shows the month of `selectedDayKey`. Changing the month selects its first day, or today. */
export function MonthCalendar({
  selectedDayKey,
  todayKey,
  onSelectDay,
}: MonthCalendarProps): ReactElement {
  const { formatMonth } = useDateFormat();
  const { firstWeekday } = useServices().getLocaleSettings();
  const firstDayKey = toDayKey(startOfMonth(parseDayKey(selectedDayKey)));
  const markings = useDayMarkings(firstDayKey, selectedDayKey, todayKey);

  function changeMonth(monthOffset: number): void {
    const month = addMonths(parseDayKey(firstDayKey), monthOffset);
    onSelectDay(
      isSameMonth(month, parseDayKey(todayKey)) ? todayKey : toDayKey(month),
    );
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => changeMonth(translationX < 0 ? 1 : -1));

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.month}
        >
          {formatMonth(parseDayKey(firstDayKey))}
        </AppText>
        <View style={styles.row}>
          {selectedDayKey !== todayKey && (
            <Button
              variant="link"
              label="Today"
              onPress={() => onSelectDay(todayKey)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            variant="plain"
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next month"
            variant="plain"
            onPress={() => changeMonth(1)}
          />
        </View>
      </View>
      <GestureDetector gesture={swipe}>
        <View role="radiogroup" aria-label="Day" collapsable={false}>
          <Calendar
            key={firstDayKey}
            current={firstDayKey}
            firstDay={firstWeekday}
            hideExtraDays
            disableMonthChange
            markedDates={markings}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            onDayPress={({ dateString }: DateData) => onSelectDay(dateString)}
          />
        </View>
      </GestureDetector>
    </Panel>
  );
}

function useDayMarkings(
  firstDayKey: string,
  selectedDayKey: string,
  todayKey: string,
): Record<string, DayMarking> {
  const { formatDay } = useDateFormat();
  const cases = useRecordStore((state) => state.cases);
  const caseCounts = countCasesInMonth(cases.values(), firstDayKey);
  return Object.fromEntries(
    Array.from(caseCounts, ([dayKey, caseCount]) => [
      dayKey,
      {
        selected: dayKey === selectedDayKey,
        today: dayKey === todayKey,
        marked: caseCount > 0,
        accessibilityLabel: `${formatDay(parseDayKey(dayKey))}, ${formatCount(caseCount, "case")}`,
      },
    ]),
  );
}

function WeekdayHeader(): ReactElement {
  const { formatWeekdayInitial } = useDateFormat();
  const { firstWeekday } = useServices().getLocaleSettings();
  const weekStart = setDay(0, firstWeekday);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: daysInWeek }, (_, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          isCentered
          style={styles.weekday}
        >
          {formatWeekdayInitial(addDays(weekStart, index))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  month: { flexGrow: 1 },
  row: { flexDirection: "row" },
  weekday: { flex: 1 },
});
