import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { PrintPickListButton } from "@/components/export/PrintPickListButton";
import { NoItemsScreen } from "@/components/pick-lists/NoItemsScreen";
import { PickListView } from "@/components/pick-lists/PickListView";
import { MissingCaseScreen } from "@/components/schedule/MissingCaseScreen";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCard } from "@/hooks/useCard";
import { useCase } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Card } from "@/lib/cards/cardSchema";
import { formatRoomAndTime } from "@/lib/cases/caseLabels";
import type { Case } from "@/lib/cases/caseSchema";
import { joinDetails } from "@/lib/joinDetails";
import { buildPickList } from "@/lib/pick-lists/pickList";
import type { RootScreenProps } from "@/navigation/types";
import { setPickStatus } from "@/stores/pickActions";

const TITLE = "Pick list";

export function PickListScreen({
  route,
}: RootScreenProps<"PickList">): ReactElement {
  const surgicalCase = useCase(route.params.caseId);
  const card = useCard(surgicalCase?.cardId);
  if (!surgicalCase) return <MissingCaseScreen />;
  if (!card || card.items.length === 0) {
    return (
      <NoItemsScreen
        screenTitle={TITLE}
        message="Link a card that has items to get a pick list."
      />
    );
  }
  return <CasePickList surgicalCase={surgicalCase} card={card} />;
}

function CasePickList({
  surgicalCase,
  card,
}: {
  surgicalCase: Case;
  card: Card;
}): ReactElement {
  const dateFormat = useDateFormat();
  const { procedure, surgeonName, startAt, pickStatuses } = surgicalCase;
  const lines = buildPickList(card.items, pickStatuses);
  const roomAndTime = formatRoomAndTime(surgicalCase, dateFormat);
  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        trailing={
          <PrintPickListButton
            title={procedure}
            subtitle={joinDetails(
              surgeonName,
              dateFormat.formatDate(startAt),
              roomAndTime,
            )}
            lines={lines}
            alertText={card.alertText}
          />
        }
      />
      <PickListView
        lines={lines}
        subtitle={joinDetails(roomAndTime, procedure)}
        getDetail={({ item }) => item.note}
        onChangeStatus={(line, status) =>
          setPickStatus([{ surgicalCase, line }], status)
        }
      >
        {card.alertText !== null && (
          <Banner tone="warning" title={card.alertText} />
        )}
      </PickListView>
    </Screen>
  );
}
