import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { findCasesAroundMonth } from "@/lib/cases/calendarDays";
import { getPeriodStartKey } from "@/lib/cases/calendarPeriod";
import type {
  Case,
  CaseRecords,
  CaseStatus,
  Milestone,
} from "@/lib/cases/caseSchema";
import { getCaseStatus } from "@/lib/cases/caseStatus";
import { getTimeline } from "@/lib/cases/timeline";
import { useSyncStore } from "@/stores/syncStore";

import { useScreenRecords } from "./useScreenRecords";

/** Returns every case and milestone. */
export function useCaseRecords(): CaseRecords {
  return useScreenRecords(
    useShallow(({ cases, milestonesByCaseId }) => ({
      cases,
      milestonesByCaseId,
    })),
  );
}

/** Returns the cases of the month of `dayKey` and its adjacent months. Another day of that month reuses the scan. */
export function useCasesAroundMonth(dayKey: string): Case[] {
  const monthKey = getPeriodStartKey(dayKey, "month", 0);
  const { cases } = useCaseRecords();
  return useMemo(
    () => findCasesAroundMonth(cases.values(), monthKey),
    [cases, monthKey],
  );
}

/** Returns the case with `caseId` unless it is deleted. */
export function useCase(caseId: string | undefined): Case | undefined {
  const surgicalCase = useScreenRecords(({ cases }) =>
    caseId ? cases.get(caseId) : undefined,
  );
  return surgicalCase?.deletedAt === null ? surgicalCase : undefined;
}

export function useTimeline(caseId: string): Milestone[] {
  const milestones = useScreenRecords((state) =>
    state.milestonesByCaseId.get(caseId),
  );
  return getTimeline(milestones);
}

export function useCaseStatus(surgicalCase: Case): CaseStatus {
  return useScreenRecords((state) =>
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
  return useScreenRecords(
    (state) =>
      !state.hasLoadedCases || (isInFirstSync && state.cases.size === 0),
  );
}
