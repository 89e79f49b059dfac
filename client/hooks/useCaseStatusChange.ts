import type { Case } from "@/lib/cases/caseSchema";
import type { StatusAction } from "@/lib/cases/caseStatus";
import { changeCaseStatus, restoreCaseStatus } from "@/stores/caseActions";
import { showUndoToast } from "@/stores/overlayStore";

import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

const TOAST_MESSAGES: Record<StatusAction, string> = {
  complete: "Case completed",
  reopen: "Case reopened",
  cancel: "Case cancelled",
  uncancel: "Case is back on the schedule",
};

/** Returns a handler that applies a status action to `surgicalCase` and offers Undo. */
export function useCaseStatusChange(
  surgicalCase: Case,
): (action: StatusAction) => void {
  const { haptics } = useServices();
  return useExclusiveAction(async (action: StatusAction) => {
    await changeCaseStatus(surgicalCase.id, action);
    haptics.playSuccess();
    showUndoToast(TOAST_MESSAGES[action], () =>
      restoreCaseStatus(surgicalCase),
    );
  });
}
