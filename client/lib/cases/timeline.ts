import {
  type Milestone,
  MILESTONE_TYPES,
  type MilestoneType,
  STANDARD_MILESTONE_TYPES,
} from "./caseSchema";

/** Returns the non-deleted `milestones` in chronological order. */
export function getTimeline(
  milestones: readonly Milestone[] = [],
): Milestone[] {
  return milestones
    .filter((milestone) => milestone.deletedAt === null)
    .sort(
      (first, second) =>
        Date.parse(first.at) - Date.parse(second.at) ||
        MILESTONE_TYPES.indexOf(first.type) -
          MILESTONE_TYPES.indexOf(second.type),
    );
}

export function findLatestMilestone(
  timeline: readonly Milestone[],
  type: MilestoneType,
): Milestone | undefined {
  return timeline.findLast((milestone) => milestone.type === type);
}

/** Returns the standard type after the furthest one logged, or null after `out_room`. */
export function getNextMilestoneType(
  timeline: readonly Milestone[],
): MilestoneType | null {
  const furthestIndex = STANDARD_MILESTONE_TYPES.findLastIndex((type) =>
    timeline.some((milestone) => milestone.type === type),
  );
  return STANDARD_MILESTONE_TYPES[furthestIndex + 1] ?? null;
}
