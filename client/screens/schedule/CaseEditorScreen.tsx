import { type ReactElement, useState } from "react";

import { CaseForm } from "@/components/case-editor/CaseForm";
import { MissingCaseScreen } from "@/components/schedule/MissingCaseScreen";
import { Screen } from "@/components/Screen";
import { useCard } from "@/hooks/useCard";
import { useCase } from "@/hooks/useCaseRecords";
import { useStoredDraft } from "@/hooks/useDraft";
import { getSelectionIncluding } from "@/lib/case-log/logSelection";
import { findCasesOnDay, toDayKey } from "@/lib/cases/calendarDays";
import {
  buildNewCaseValues,
  type CaseDraft,
  caseDraftSchema,
  listEditedFields,
  toCaseFormValues,
} from "@/lib/cases/caseForm";
import { getRecentValues } from "@/lib/cases/caseHistory";
import { findOverlappingCases } from "@/lib/cases/caseOverlap";
import type { Case, CaseDetails } from "@/lib/cases/caseSchema";
import type { RootScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";

type Props = RootScreenProps<"CaseEditor">;

export function CaseEditorScreen(props: Props): ReactElement {
  const { caseId, cardId, dayKey } = props.route.params;
  const draftName = `case-draft.${caseId ?? cardId ?? dayKey ?? "past"}`;
  const storedDraft = useStoredDraft(draftName, caseDraftSchema);
  const surgicalCase = useCase(caseId);
  if (caseId && !surgicalCase) return <MissingCaseScreen />;
  if (storedDraft === undefined) return <Screen>{null}</Screen>;
  const hasEdits =
    storedDraft !== null && listEditedFields(storedDraft).length > 0;
  return (
    <CaseEditor
      {...props}
      draftName={draftName}
      restoredDraft={hasEdits ? storedDraft : null}
    />
  );
}

function getCases(): Iterable<Case> {
  return useRecordStore.getState().cases.values();
}

interface CaseEditorProps extends Props {
  draftName: string;
  restoredDraft: CaseDraft | null;
}

function CaseEditor({
  route,
  navigation,
  draftName,
  restoredDraft,
}: CaseEditorProps): ReactElement {
  const { caseId, cardId, dayKey, isPastCase = false } = route.params;
  const surgicalCase = useCase(caseId);
  const card = useCard(cardId);
  // Read once, so that a sync does not move a suggestion under the user's finger.
  const [recentValues] = useState(() =>
    getRecentValues(getCases(), new Date()),
  );
  const [draft] = useState(() => {
    const dayCases = dayKey ? findCasesOnDay(getCases(), dayKey) : [];
    const [ownerRole] = recentValues.ownerRole;
    const values = surgicalCase
      ? toCaseFormValues(surgicalCase)
      : buildNewCaseValues(
          { card, dayKey, isPastCase, dayCases, ownerRole },
          new Date(),
        );
    return restoredDraft ?? { initialValues: values, values };
  });

  // The keyboard can cover the form's warning, and only Schedule has a badge for it.
  function reportOverlap(id: string, details: CaseDetails): void {
    const [other] = findOverlappingCases({ ...details, id }, getCases());
    if (other) showToast({ message: `Saved. Overlaps ${other.procedure}.` });
  }

  function showSavedCase(savedId: string, details: CaseDetails): void {
    const { startAt } = details;
    if (caseId) {
      navigation.goBack();
      if (surgicalCase?.status === "scheduled") reportOverlap(caseId, details);
    } else if (isPastCase) {
      navigation.popTo("CaseLog", {
        selection: getSelectionIncluding(startAt, toDayKey(new Date())),
      });
      showToast({ message: "Added to your log" });
    } else if (cardId) {
      navigation.replace("CaseDetail", { caseId: savedId });
      reportOverlap(savedId, details);
    } else {
      navigation.popTo("Tabs", {
        screen: "Schedule",
        params: { dayKey: toDayKey(startAt) },
      });
    }
  }

  return (
    <CaseForm
      caseId={caseId}
      isPastCase={isPastCase}
      draftName={draftName}
      draft={draft}
      recentValues={recentValues}
      onSaved={showSavedCase}
    />
  );
}
