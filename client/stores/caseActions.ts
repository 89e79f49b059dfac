import type { Card } from "@/lib/cards/cardSchema";
import { buildStartNowDetails } from "@/lib/cases/caseHistory";
import type {
  Case,
  CaseData,
  CaseDetails,
  Milestone,
} from "@/lib/cases/caseSchema";
import { applyStatusAction, type StatusAction } from "@/lib/cases/caseStatus";

import { useRecordStore, writeRecords } from "./recordStore";
import { getServices } from "./runtime";

export function getCaseMilestones(caseId: string): readonly Milestone[] {
  return useRecordStore.getState().milestonesByCaseId.get(caseId) ?? [];
}

function updateCase(
  id: string,
  update: (current: Case) => Partial<CaseData>,
): Promise<void> {
  return writeRecords([{ type: "case", id, update }]);
}

/** With `isCompleted` the case goes to the log without milestones. */
export function createCase(
  id: string,
  details: CaseDetails,
  { isCompleted = false } = {},
): Promise<void> {
  const data: CaseData = {
    ...details,
    status: isCompleted ? "completed" : "scheduled",
    completedAt: isCompleted ? new Date().toISOString() : null,
    pickStatuses: {},
    unusedItemIds: [],
    reviewedAt: null,
    deletedAt: null,
  };
  return writeRecords([{ type: "case", id, create: data }]);
}

/** Resolves to the id of the new case. */
export async function startCaseNow(card: Card): Promise<string> {
  const { cases } = useRecordStore.getState();
  const id = getServices().createId();
  await createCase(id, buildStartNowDetails(card, cases.values(), new Date()));
  return id;
}

export function editCase(
  caseId: string,
  changes: Partial<CaseDetails>,
): Promise<void> {
  return updateCase(caseId, () => changes);
}

export function changeCaseStatus(
  caseId: string,
  action: StatusAction,
): Promise<void> {
  return updateCase(caseId, (current) =>
    applyStatusAction(action, current, getCaseMilestones(caseId), new Date()),
  );
}

/** Undoes a status change by restoring the values of `previous`. */
export function restoreCaseStatus(previous: Case): Promise<void> {
  const { id, status, completedAt } = previous;
  return updateCase(id, () => ({ status, completedAt }));
}

export function deleteCase(caseId: string): Promise<void> {
  return updateCase(caseId, () => ({ deletedAt: new Date().toISOString() }));
}

export function restoreCase(caseId: string): Promise<void> {
  return updateCase(caseId, () => ({ deletedAt: null }));
}

export function saveCaseReview(
  caseId: string,
  unusedItemIds: string[],
): Promise<void> {
  return updateCase(caseId, () => ({
    unusedItemIds,
    reviewedAt: new Date().toISOString(),
  }));
}
