import { type ReactElement, useDeferredValue, useState } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { BottomBar } from "@/components/BottomBar";
import { RejectionBanner } from "@/components/cards/RejectionBanner";
import { CaseActionButton } from "@/components/case-detail/CaseActionButton";
import { CaseInfo } from "@/components/case-detail/CaseInfo";
import { CaseLinks } from "@/components/case-detail/CaseLinks";
import { CaseMenuButton } from "@/components/case-detail/CaseMenuButton";
import { CaseSummary } from "@/components/case-detail/CaseSummary";
import { CaseTimeline } from "@/components/case-detail/CaseTimeline";
import { MilestoneGrid } from "@/components/case-detail/MilestoneGrid";
import { MilestoneSheet } from "@/components/case-detail/MilestoneSheet";
import { MissingCaseScreen } from "@/components/schedule/MissingCaseScreen";
import { UpNextCard } from "@/components/schedule/UpNextCard";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useCase, useCaseStatus, useTimeline } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useMilestoneRecorder } from "@/hooks/useMilestoneRecorder";
import { useScreenWakeLock } from "@/hooks/useScreenWakeLock";
import { useTodayKey } from "@/hooks/useTodayKey";
import { toDayKey } from "@/lib/cases/calendarDays";
import { formatRoomAndTime } from "@/lib/cases/caseLabels";
import type { Case, MilestoneDraft } from "@/lib/cases/caseSchema";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { getNextMilestoneType } from "@/lib/cases/timeline";
import type { RootScreenProps } from "@/navigation/types";

export function CaseDetailScreen({
  route,
}: RootScreenProps<"CaseDetail">): ReactElement {
  const surgicalCase = useCase(route.params.caseId);
  if (!surgicalCase) return <MissingCaseScreen />;
  return <CaseDetail key={surgicalCase.id} surgicalCase={surgicalCase} />;
}

function CaseDetail({ surgicalCase }: { surgicalCase: Case }): ReactElement {
  const dateFormat = useDateFormat();
  const timeline = useTimeline(surgicalCase.id);
  // The tapped button answers first, and the list follows it.
  const listedTimeline = useDeferredValue(timeline);
  const status = useCaseStatus(surgicalCase);
  const [draft, setDraft] = useState<MilestoneDraft | null>(null);
  const recordMilestone = useMilestoneRecorder({
    surgicalCase,
    timeline,
    onEdit: setDraft,
  });
  useScreenWakeLock(status === "in_progress");

  const hasPatientLeft = getNextMilestoneType(timeline) === null;
  // On a short screen the milestone buttons and their toast need the bar's space until Patient out.
  const isActionInline =
    useIsShortScreen() && isActiveStatus(status) && !hasPatientLeft;
  const actionButton = (
    <CaseActionButton
      surgicalCase={surgicalCase}
      status={status}
      hasPatientLeft={hasPatientLeft}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={formatRoomAndTime(surgicalCase, dateFormat)}
        trailing={
          <CaseMenuButton surgicalCase={surgicalCase} status={status} />
        }
      />
      <ScreenScrollView>
        <RejectionBanner recordId={surgicalCase.id} />
        <CaseSummary
          surgicalCase={surgicalCase}
          status={status}
          timeline={timeline}
        />
        {isActiveStatus(status) && (
          <MilestoneGrid timeline={timeline} onRecord={recordMilestone} />
        )}
        <AfterFirstFrame>
          {status === "completed" && (
            <>
              <NextCaseOffer completedAt={surgicalCase.completedAt} />
              <CaseLinks surgicalCase={surgicalCase} />
            </>
          )}
          {listedTimeline.length > 0 && (
            <CaseTimeline
              surgicalCase={surgicalCase}
              timeline={listedTimeline}
              onEdit={setDraft}
            />
          )}
          {isActiveStatus(status) && <CaseLinks surgicalCase={surgicalCase} />}
          {isActionInline && actionButton}
          <CaseInfo surgicalCase={surgicalCase} status={status} />
        </AfterFirstFrame>
      </ScreenScrollView>
      {status !== "completed" && !isActionInline && (
        <BottomBar>{actionButton}</BottomBar>
      )}
      {draft && (
        <MilestoneSheet
          surgicalCase={surgicalCase}
          draft={draft}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}

/** Renders nothing on an older entry of the log. */
function NextCaseOffer({
  completedAt,
}: Pick<Case, "completedAt">): ReactElement | null {
  const todayKey = useTodayKey();
  const isCompletedToday =
    completedAt !== null && toDayKey(completedAt) === todayKey;
  return isCompletedToday ? <UpNextCard /> : null;
}
