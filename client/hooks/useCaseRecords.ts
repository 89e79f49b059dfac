import { useShallow } from "zustand/react/shallow";

import type {
  Case,
  CaseRecords,
  CaseStatus,
  Milestone,
} from "@/lib/cases/caseSchema";
import { getCaseStatus } from "@/lib/cases/caseStatus";
import { getTimeline } from "@/lib/cases/timeline";
import { useRecordStore } from "@/stores/recordStore";
import { useSyncStore } from "@/stores/syncStore";

export function useCaseRecords(): CaseRecords {
  return useRecordStore(
    useShallow(({ cases, milestonesByCaseId }) => ({
      cases,
      milestonesByCaseId,
    })),
  );
}

/** Returns the case with `caseId` unless it is deleted. */
export function useCase(caseId: string | undefined): Case | undefined {
  const surgicalCase = useRecordStore(({ cases }) =>
    caseId ? cases.get(caseId) : undefined,
  );
  return surgicalCase?.deletedAt === null ? surgicalCase : undefined;
}

export function useTimeline(caseId: string): Milestone[] {
  const milestones = useRecordStore((state) =>
    state.milestonesByCaseId.get(caseId),
  );
  return getTimeline(milestones);
}

export function useCaseStatus(surgicalCase: Case): CaseStatus {
  return useRecordStore((state) =>
    getCaseStatus(surgicalCase, state.milestonesByCaseId.get(surgicalCase.id)),
  );
}

/** True while cases are read from storage, or while the first sync has delivered none. */
export function useIsLoadingCases(): boolean {
  const isInFirstSync = useSyncStore(
    (state) =>
      state.isSyncing &&
      state.isOnline &&
      !state.hasCompletedFirstSync &&
      !state.hasFailed,
  );
  return useRecordStore(
    (state) =>
      !state.hasLoadedCases || (isInFirstSync && state.cases.size === 0),
  );
}
