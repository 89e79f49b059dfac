import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { SectionTitle } from "@/components/SectionTitle";
import { SkeletonList } from "@/components/SkeletonList";
import { useIsLoadingCases } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { findCasesOnDay, parseDayKey } from "@/lib/cases/calendarDays";
import { findOverlappedCaseIds } from "@/lib/cases/caseOverlap";
import { listItemsToPick } from "@/lib/pick-lists/dayPickList";
import { useRecordStore } from "@/stores/recordStore";

import { ScheduleRow } from "./ScheduleRow";

export function DayAgenda({ dayKey }: { dayKey: string }): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const isLoading = useIsLoadingCases();
  const cases = useRecordStore((state) => state.cases);
  const cards = useRecordStore((state) => state.cards);
  const dayCases = findCasesOnDay(cases.values(), dayKey);
  const overlappedCaseIds = findOverlappedCaseIds(dayCases, cases.values());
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
      {dayCases.map((dayCase) => (
        <ScheduleRow
          key={dayCase.id}
          surgicalCase={dayCase}
          dayKey={dayKey}
          hasOverlap={overlappedCaseIds.has(dayCase.id)}
        />
      ))}
      {dayCases.length === 0 && (
        <EmptyView
          icon={CalendarDays}
          title="No cases scheduled"
          message="Tap + to add one."
        />
      )}
    </>
  );
}

// The link keeps its touch target without making the title row taller.
const styles = StyleSheet.create({ link: { marginVertical: -13 } });
