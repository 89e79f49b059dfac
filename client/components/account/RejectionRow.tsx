import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { getRejectionMessage } from "@/lib/account/rejectionMessage";
import type { Milestone } from "@/lib/cases/caseSchema";
import { joinDetails } from "@/lib/joinDetails";
import type { Rejection } from "@/sync/types";

const TYPE_LABELS = { card: "Card", case: "Case", milestone: "Milestone" };

/** Names a record that the server refused, and opens it so that it can be corrected. */
export function RejectionRow({
  rejection,
}: {
  rejection: Rejection;
}): ReactElement {
  const { type, id, invalidPaths } = rejection;
  const navigation = useNavigation();
  const record = useScreenRecords(({ cards, cases, milestonesByCaseId }) => {
    if (type === "card") return cards.get(id);
    const caseId = type === "case" ? id : findCaseId(milestonesByCaseId, id);
    return caseId === undefined ? undefined : cases.get(caseId);
  });
  const message = getRejectionMessage(
    invalidPaths,
    record && "items" in record ? record.items : [],
  );

  function openRecord(recordId: string): void {
    if (type === "card")
      navigation.navigate("CardDetail", { cardId: recordId });
    else navigation.navigate("CaseDetail", { caseId: recordId });
  }

  return (
    <ListRow
      title={record?.procedure ?? "Deleted record"}
      subtitle={joinDetails(TYPE_LABELS[type], message)}
      hasChevron={record !== undefined}
      onPress={record && (() => openRecord(record.id))}
    />
  );
}

function findCaseId(
  milestonesByCaseId: ReadonlyMap<string, readonly Milestone[]>,
  milestoneId: string,
): string | undefined {
  for (const [caseId, milestones] of milestonesByCaseId) {
    if (milestones.some(({ id }) => id === milestoneId)) return caseId;
  }
  return undefined;
}
