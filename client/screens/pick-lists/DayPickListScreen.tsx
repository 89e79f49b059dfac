import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { PrintPickListButton } from "@/components/export/PrintPickListButton";
import { NoItemsScreen } from "@/components/pick-lists/NoItemsScreen";
import { PickListView } from "@/components/pick-lists/PickListView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { findCasesOnDay, parseDayKey } from "@/lib/cases/calendarDays";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import {
  buildDayPickList,
  selectAffectedSources,
} from "@/lib/pick-lists/dayPickList";
import {
  describeAlerts,
  describeCasesWithoutCard,
  describeSources,
} from "@/lib/pick-lists/dayPickText";
import type { RootScreenProps } from "@/navigation/types";
import { setPickStatus } from "@/stores/pickActions";

const TITLE = "Day pick list";

export function DayPickListScreen({
  route,
}: RootScreenProps<"DayPickList">): ReactElement {
  const { dayKey } = route.params;
  const dateFormat = useDateFormat();
  const cases = useScreenRecords((state) => state.cases);
  const cards = useScreenRecords((state) => state.cards);
  const dayCases = findCasesOnDay(cases.values(), dayKey).filter(({ status }) =>
    isActiveStatus(status),
  );
  const lines = buildDayPickList(dayCases, cards);
  const dayLabel = dateFormat.formatDay(parseDayKey(dayKey));
  const caseCountLabel = formatCount(dayCases.length, "case");
  const alertText = describeAlerts(dayCases, cards, dateFormat);
  const omissionText = describeCasesWithoutCard(dayCases, cards, dateFormat);

  if (lines.length === 0) {
    return (
      <NoItemsScreen
        screenTitle={TITLE}
        message="No remaining case on this day has a card with items."
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        trailing={
          <PrintPickListButton
            title={dayLabel}
            subtitle={caseCountLabel}
            lines={lines}
            alertText={alertText}
          />
        }
      />
      <PickListView
        lines={lines}
        subtitle={joinDetails(dayLabel, caseCountLabel)}
        getDetail={({ sources }) => describeSources(sources, dateFormat)}
        onChangeStatus={(line, status) =>
          setPickStatus(selectAffectedSources(line), status)
        }
      >
        {alertText !== null && <Banner tone="warning" title={alertText} />}
        {omissionText !== null && (
          <Banner
            tone="info"
            title="No card, so not on this list"
            message={omissionText}
          />
        )}
      </PickListView>
    </Screen>
  );
}
