import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { CASE_STATUS_LABELS } from "@/lib/cases/caseLabels";
import type { CaseStatus } from "@/lib/cases/caseSchema";
import type { ColorName } from "@/theme";

const STATUS_COLORS: Record<CaseStatus, ColorName> = {
  scheduled: "textMuted",
  in_progress: "success",
  completed: "info",
  cancelled: "danger",
};

export function CaseStatusBadge({
  status,
}: {
  status: CaseStatus;
}): ReactElement {
  return (
    <Badge label={CASE_STATUS_LABELS[status]} color={STATUS_COLORS[status]} />
  );
}
