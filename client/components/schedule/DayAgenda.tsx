import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { SectionTitle } from "@/components/SectionTitle";
import { SkeletonList } from "@/components/SkeletonList";
import { useIsLoadingCases } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { findCasesOnDay, parseDayKey } from "@/lib/cases/calendarDays";
import { findOverlappedCaseIds } from "@/lib/cases/caseOverlap";
import type { Case } from "@/lib/cases/caseSchema";
import { listItemsToPick } from "@/lib/pick-lists/dayPickList";

import { ScheduleRow } from "./ScheduleRow";

interface DayAgendaProps {
  /** At least the cases of the day and of its adjacent days. */
  cases: readonly Case[];
  dayKey: string;
}

export function DayAgenda({ cases, dayKey }: DayAgendaProps): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const isLoading = useIsLoadingCases();
  const cards = useScreenRecords((state) => state.cards);
  const dayCases = findCasesOnDay(cases, dayKey);
  const overlappedCaseIds = findOverlappedCaseIds(dayCases, cases);
  const hasPickList = dayCases.some(
    (dayCase) => listItemsToPick(dayCase, cards).length > 0,
  );

  if (isLoading) return <SkeletonList label="Loading cases" />;
  return (
    <>
      <SectionTitle
        variant="heading"
        title={formatDay(parseDayKey(dayKey))}
        trailing={
          hasPickList && (
            <Button
              variant="link"
              label="Day pick list"
              onPress={() => navigation.navigate("DayPickList", { dayKey })}
              style={styles.link}
            />
          )
        }
      />
      {dayCases.map((dayCase, index) => (
        <ScheduleRow
          // The rows have no state, so the next day reuses them.
          key={index}
          surgicalCase={dayCase}
          dayKey={dayKey}
          hasOverlap={overlappedCaseIds.has(dayCase.id)}
        />
      ))}
      {dayCases.length === 0 && (
        <EmptyView
          icon="calendar-days"
          title="No cases scheduled"
          message="Tap + to add one."
        />
      )}
    </>
  );
}

// The link keeps its touch target without making the title row taller.
const styles = StyleSheet.create({ link: { marginVertical: -13 } });
