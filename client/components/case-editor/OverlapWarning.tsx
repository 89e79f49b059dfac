import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { CaseFormControl } from "@/hooks/useCaseForm";
import { useCase } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { formatTimeRange } from "@/lib/cases/caseLabels";
import { findOverlappingCases } from "@/lib/cases/caseOverlap";
import { formatOperatingRoom } from "@/lib/cases/operatingRoom";
import { LIMITS } from "@/lib/limits";

interface OverlapWarningProps {
  control: CaseFormControl;
  caseId: string;
}

/** Names the cases that overlap the form's. After a dismissal it returns only for further cases. */
export function OverlapWarning({
  control,
  caseId,
}: OverlapWarningProps): ReactElement | null {
  const dateFormat = useDateFormat();
  const cases = useScreenRecords((state) => state.cases);
  const isCancelled = useCase(caseId)?.status === "cancelled";
  const [orText, startAt, durationText] = useWatch({
    control,
    name: ["orName", "startAt", "durationMin"],
  });
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const orName = orText.trim();
  const durationMin = Math.min(Number(durationText), LIMITS.maxDurationMin);
  const overlappingCases =
    orName === "" || isCancelled
      ? []
      : findOverlappingCases(
          { id: caseId, orName, startAt, durationMin },
          cases.values(),
        );
  const overlappingIds = overlappingCases.map(({ id }) => id);
  const isVisible = overlappingIds.some((id) => !dismissedIds.includes(id));
  const title = `Overlap in ${formatOperatingRoom(orName)}`;
  useAnnouncement(isVisible ? title : undefined);

  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      title={title}
      message={overlappingCases
        .map(
          (other) => `${formatTimeRange(other, dateFormat)} ${other.procedure}`,
        )
        .join("\n")}
      onDismiss={() => setDismissedIds(overlappingIds)}
    />
  );
}
