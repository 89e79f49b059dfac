import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useCaseStatusChange } from "@/hooks/useCaseStatusChange";
import type { Case, CaseStatus } from "@/lib/cases/caseSchema";
import { canApplyStatusAction } from "@/lib/cases/caseStatus";

interface CaseActionButtonProps {
  surgicalCase: Case;
  status: CaseStatus;
  hasPatientLeft: boolean;
}

/** Completes an active case, or restores a cancelled one. */
export function CaseActionButton({
  surgicalCase,
  status,
  hasPatientLeft,
}: CaseActionButtonProps): ReactElement {
  const changeStatus = useCaseStatusChange(surgicalCase);
  if (status === "cancelled") {
    return (
      <Button
        icon="rotate-ccw"
        label="Un-cancel case"
        onPress={() => changeStatus("uncancel")}
      />
    );
  }
  return (
    <Button
      variant={hasPatientLeft ? "primary" : "secondary"}
      icon="check"
      label="Complete case"
      isDisabled={!canApplyStatusAction("complete", status)}
      onPress={() => changeStatus("complete")}
    />
  );
}
