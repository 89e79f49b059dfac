import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { PrintPickListButton } from "@/components/export/PrintPickListButton";
import { NoItemsView } from "@/components/pick-lists/NoItemsView";
import { PickListView } from "@/components/pick-lists/PickListView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCard } from "@/hooks/useCard";
import { useDateFormat } from "@/hooks/useDateFormat";
import { findCasesOnDay, parseDayKey } from "@/lib/cases/calendarDays";
import { formatRoomAndTime } from "@/lib/cases/caseLabels";
import type { Case } from "@/lib/cases/caseSchema";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import {
  buildDayPickList,
  describeSource,
  selectAffectedSources,
} from "@/lib/pick-lists/dayPickList";
import type { RootScreenProps } from "@/navigation/types";
import { setPickStatus } from "@/stores/pickActions";
import { useRecordStore } from "@/stores/recordStore";

const TITLE = "Day pick list";

export function DayPickListScreen({
  route,
}: RootScreenProps<"DayPickList">): ReactElement {
  const { dayKey } = route.params;
  const dateFormat = useDateFormat();
  const cases = useRecordStore((state) => state.cases);
  const cards = useRecordStore((state) => state.cards);
  const dayCases = findCasesOnDay(cases.values(), dayKey).filter(({ status }) =>
    isActiveStatus(status),
  );
  const lines = buildDayPickList(dayCases, cards);
  const dayLabel = dateFormat.formatDay(parseDayKey(dayKey));
  const caseCountLabel = formatCount(dayCases.length, "case");

  if (lines.length === 0) {
    return (
      <NoItemsView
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
          />
        }
      />
      <PickListView
        lines={lines}
        subtitle={joinDetails(dayLabel, caseCountLabel)}
        getDetail={({ sources }) =>
          sources.map((source) => describeSource(source, dateFormat)).join("\n")
        }
        onChangeStatus={(line, status) =>
          setPickStatus(selectAffectedSources(line), status)
        }
      >
        {dayCases.map((dayCase) => (
          <CaseNotice key={dayCase.id} surgicalCase={dayCase} />
        ))}
      </PickListView>
    </Screen>
  );
}

/** Shows the alert of the case's card, or that the case has no card and so adds no items. */
function CaseNotice({
  surgicalCase,
}: {
  surgicalCase: Case;
}): ReactElement | null {
  const dateFormat = useDateFormat();
  const card = useCard(surgicalCase.cardId);
  const message = joinDetails(
    surgicalCase.procedure,
    formatRoomAndTime(surgicalCase, dateFormat),
  );
  if (!card)
    return (
      <Banner
        tone="info"
        title="No card, so not on this list"
        message={message}
      />
    );
  if (card.alertText === null) return null;
  return <Banner tone="warning" title={card.alertText} message={message} />;
}
