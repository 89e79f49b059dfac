import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useCard } from "@/hooks/useCard";
import { getSelectionIncluding } from "@/lib/case-log/logSelection";
import { toDayKey } from "@/lib/cases/calendarDays";
import type { Case } from "@/lib/cases/caseSchema";
import { UNASSIGNED_OR_NAME } from "@/lib/cases/operatingRoom";
import { formatCount } from "@/lib/formatCount";
import {
  buildPickList,
  describePickProgress,
  getPickProgress,
} from "@/lib/pick-lists/pickList";
import { dismissToast } from "@/stores/overlayStore";

function describeReview({ reviewedAt, unusedItemIds }: Case): string {
  if (reviewedAt === null) return "Optional. Keeps the card right.";
  return `Reviewed · ${formatCount(unusedItemIds.length, "item")} unused`;
}

/** Links to the screens that apply to the case. Renders nothing when none does. */
export function CaseLinks({
  surgicalCase,
}: {
  surgicalCase: Case;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const { id: caseId, cardId, pickStatuses, status, orName } = surgicalCase;
  const lines = buildPickList(useCard(cardId)?.items ?? [], pickStatuses);
  const isCompleted = status === "completed";
  const hasRoom = orName !== UNASSIGNED_OR_NAME;

  function openReview(): void {
    // The Undo of "Complete case" would cover the review's rows.
    dismissToast();
    navigate("CaseReview", { caseId });
  }

  function openCaseLog(): void {
    const todayKey = toDayKey(new Date());
    const selection = getSelectionIncluding(surgicalCase.startAt, todayKey);
    navigate("CaseLog", { selection }, { pop: true });
  }

  if (hasRoom && !isCompleted && lines.length === 0) return null;
  return (
    <ListGroup>
      {!hasRoom && (
        <ListRow
          title="Set the OR"
          subtitle="Start now will use it next time."
          leading={<IconTile icon="map-pin" />}
          hasChevron
          onPress={() => navigate("CaseEditor", { caseId })}
        />
      )}
      {isCompleted && lines.some(({ section }) => section === "open") && (
        <ListRow
          title="Review unused items"
          subtitle={describeReview(surgicalCase)}
          leading={<IconTile icon="package-open" />}
          hasChevron
          onPress={openReview}
        />
      )}
      {lines.length > 0 && (
        <ListRow
          title="Pick list"
          subtitle={describePickProgress(getPickProgress(lines))}
          leading={<IconTile icon="list-checks" />}
          hasChevron
          onPress={() => navigate("PickList", { caseId })}
        />
      )}
      {isCompleted && (
        <ListRow
          title="Case log"
          subtitle="This case is in your log."
          leading={<IconTile icon="notebook-text" />}
          hasChevron
          onPress={openCaseLog}
        />
      )}
    </ListGroup>
  );
}
