import { addDays } from "date-fns/addDays";
import { daysInWeek } from "date-fns/constants";
import { setDay } from "date-fns/setDay";
import { createContext, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useServices } from "@/hooks/useServices";
import { countCasesByDay, parseDayKey } from "@/lib/cases/calendarDays";
import { addPeriods, type CalendarUnit } from "@/lib/cases/calendarPeriod";
import type { Case } from "@/lib/cases/caseSchema";
import { formatCount } from "@/lib/formatCount";

import {
  CALENDAR_MAX_FONT_SCALE,
  CalendarDay,
  type DayMarking,
} from "./CalendarDay";

const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
};

// Passed as `markedDates`, a selection would render every cell of the month again.
const MarkingsContext = createContext<Record<string, DayMarking>>({});

export interface DaySelectionProps {
  /** At least the cases of the selected month and its adjacent months. */
  cases: readonly Case[];
  selectedDayKey: string;
  todayKey: string;
  onSelectDay: (dayKey: string) => void;
}

interface CalendarGridProps extends DaySelectionProps {
  unit: CalendarUnit;
  /** The first day of the month or week. */
  startKey: string;
}

export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { unit, startKey, onSelectDay } = props;
  const { firstWeekday } = useServices().getLocaleSettings();
  const markings = useDayMarkings(props);

  if (unit === "week") {
    return (
      <>
        <WeekdayHeader />
        <View style={styles.row}>
          {Object.entries(markings).map(([dayKey, marking]) => (
            <View key={dayKey} style={styles.column}>
              <CalendarDay
                dayOfMonth={parseDayKey(dayKey).getDate()}
                {...marking}
                onPress={() => onSelectDay(dayKey)}
              />
            </View>
          ))}
        </View>
      </>
    );
  }
  return (
    <MarkingsContext value={markings}>
      <Calendar
        current={startKey}
        firstDay={firstWeekday}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayHeader}
        dayComponent={MonthDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }: DateData) => onSelectDay(dateString)}
      />
    </MarkingsContext>
  );
}

function useDayMarkings({
  cases,
  unit,
  startKey,
  selectedDayKey,
  todayKey,
}: CalendarGridProps): Record<string, DayMarking> {
  const { formatDay } = useDateFormat();
  const caseCounts = countCasesByDay(
    cases,
    startKey,
    addPeriods(startKey, unit, 1),
  );
  return Object.fromEntries(
    Array.from(caseCounts, ([dayKey, caseCount]) => [
      dayKey,
      {
        isSelected: dayKey === selectedDayKey,
        isToday: dayKey === todayKey,
        hasCases: caseCount > 0,
        accessibilityLabel: `${formatDay(parseDayKey(dayKey))}, ${formatCount(caseCount, "case")}`,
      },
    ]),
  );
}

/** The props that react-native-calendars passes to a `dayComponent`. */
interface MonthDayProps {
  date?: DateData;
  onPress?: (date?: DateData) => void;
}

function MonthDay({ date, onPress }: MonthDayProps): ReactElement {
  const marking = use(MarkingsContext)[date?.dateString ?? ""];
  return (
    <CalendarDay
      dayOfMonth={date?.day}
      {...marking}
      onPress={() => onPress?.(date)}
    />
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
          style={styles.column}
        >
          {formatWeekdayInitial(addDays(weekStart, index))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
