import type { Card } from "@/lib/cards/cardSchema";
import type { Case, Milestone } from "@/lib/cases/caseSchema";

export interface RecordByType {
  card: Card;
  case: Case;
  milestone: Milestone;
}

export type RecordType = keyof RecordByType;

/** A change that may have reached the server. It is immutable until it is answered. */
interface SentChange<Type extends RecordType> {
  mutationId: string;
  changedFields: string[];
  /** The record as it was sent. Absent while the entry's `record` is still that record. */
  snapshot?: RecordByType[Type];
}

interface TypedRecordEntry<Type extends RecordType> {
  type: Type;
  /** What the user sees. Its `version` is the base version of the queued change. */
  record: RecordByType[Type];
  /** The device time at which a pull last replaced the record with another version. */
  receivedAt?: string;
  sentChange?: SentChange<Type>;
  /** The fields that were edited after `sentChange`, or after the last sync. */
  queuedFields?: string[];
  /** The paths that a 422 named, possibly none. While it is set, `queuedFields` are not sent. */
  invalidPaths?: string[];
}

/** A record with its unsynced changes. They are always written together, under one key. */
export type RecordEntry<Type extends RecordType = RecordType> = {
  [Key in Type]: TypedRecordEntry<Key>;
}[Type];

/** An entry before and after a write. One side is absent for a creation or a removal. */
export interface EntryUpdate {
  previous?: RecordEntry;
  next?: RecordEntry;
}

export function hasUnsyncedChange(entry: RecordEntry): boolean {
  return entry.sentChange !== undefined || entry.queuedFields !== undefined;
}
