import type { MilestoneData } from "@/lib/cases/caseSchema";
import { getCaseStatus } from "@/lib/cases/caseStatus";

import { getCaseMilestones } from "./caseActions";
import { type RecordWrite, writeRecords } from "./recordStore";
import { getServices } from "./runtime";

interface MilestoneKey {
  id: string;
  caseId: string;
}

/** Returns the write that moves the case between scheduled and in_progress once the milestone has `deletedAt`. */
function buildCaseWrite(
  { id, caseId }: MilestoneKey,
  deletedAt: string | null,
): RecordWrite {
  return {
    type: "case",
    id: caseId,
    update: (current) => {
      const others = getCaseMilestones(caseId).filter(
        (other) => other.id !== id,
      );
      return { status: getCaseStatus(current, [...others, { deletedAt }]) };
    },
  };
}

function setDeletedAt(
  key: MilestoneKey,
  deletedAt: string | null,
): Promise<void> {
  return writeRecords([
    { type: "milestone", id: key.id, update: () => ({ deletedAt }) },
    buildCaseWrite(key, deletedAt),
  ]);
}

/** Resolves to the id of the new milestone. */
export async function addMilestone(
  values: Omit<MilestoneData, "deletedAt">,
): Promise<string> {
  const key = { id: getServices().createId(), caseId: values.caseId };
  await writeRecords([
    { type: "milestone", id: key.id, create: { ...values, deletedAt: null } },
    buildCaseWrite(key, null),
  ]);
  return key.id;
}

export function editMilestone(
  id: string,
  changes: Partial<Pick<MilestoneData, "at" | "label">>,
): Promise<void> {
  return writeRecords([{ type: "milestone", id, update: () => changes }]);
}

export function deleteMilestone(key: MilestoneKey): Promise<void> {
  return setDeletedAt(key, new Date().toISOString());
}

export function restoreMilestone(key: MilestoneKey): Promise<void> {
  return setDeletedAt(key, null);
}
