import type { Card } from "@/lib/cards/cardSchema";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import type {
  EntryUpdate,
  RecordByType,
  RecordEntry,
  RecordType,
} from "@/storage/recordEntry";

/** Soft-deleted records are included. */
export interface RecordMaps {
  cards: ReadonlyMap<string, Card>;
  cases: ReadonlyMap<string, Case>;
  milestonesByCaseId: ReadonlyMap<string, readonly Milestone[]>;
}

interface TypedUpdate<Type extends RecordType> {
  previous?: RecordEntry<Type>;
  next?: RecordEntry<Type>;
}

/** Maps, milestone lists and records that `updates` do not touch keep their identity. */
export function applyEntryUpdates(
  maps: RecordMaps,
  updates: readonly EntryUpdate[],
): RecordMaps {
  return {
    cards: updateRecordMap(maps.cards, filterUpdates(updates, "card")),
    cases: updateRecordMap(maps.cases, filterUpdates(updates, "case")),
    milestonesByCaseId: updateMilestoneMap(
      maps.milestonesByCaseId,
      filterUpdates(updates, "milestone"),
    ),
  };
}

function filterUpdates<Type extends RecordType>(
  updates: readonly EntryUpdate[],
  type: Type,
): TypedUpdate<Type>[] {
  return updates.filter(
    ({ previous, next }) =>
      (next ?? previous)?.type === type && previous?.record !== next?.record,
  ) as TypedUpdate<Type>[];
}

function updateRecordMap<Type extends RecordType>(
  records: ReadonlyMap<string, RecordByType[Type]>,
  updates: readonly TypedUpdate<Type>[],
): ReadonlyMap<string, RecordByType[Type]> {
  if (updates.length === 0) return records;
  const result = new Map(records);
  for (const { previous, next } of updates) {
    if (next) result.set(next.record.id, next.record);
    else if (previous) result.delete(previous.record.id);
  }
  return result;
}

function updateMilestoneMap(
  milestonesByCaseId: RecordMaps["milestonesByCaseId"],
  updates: readonly TypedUpdate<"milestone">[],
): RecordMaps["milestonesByCaseId"] {
  if (updates.length === 0) return milestonesByCaseId;
  const result = new Map(milestonesByCaseId);
  for (const { previous, next } of updates) {
    if (previous) {
      const { id, caseId } = previous.record;
      const remaining =
        result.get(caseId)?.filter((milestone) => milestone.id !== id) ?? [];
      if (remaining.length > 0) result.set(caseId, remaining);
      else result.delete(caseId);
    }
    if (next) {
      const { caseId } = next.record;
      result.set(caseId, [...(result.get(caseId) ?? []), next.record]);
    }
  }
  return result;
}
