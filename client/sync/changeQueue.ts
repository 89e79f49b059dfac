/** The transitions of one entry: edited, queued, sent, then acknowledged or rejected. */
import type { PushChange, PushResult } from "@/api/types";
import type { RecordEntry } from "@/storage/recordEntry";

import {
  getRecordData,
  isContentField,
  listContentFields,
  mergeFields,
} from "./recordFields";

export const NEW_RECORD_VERSION = 0;

/** Never current, and unlike `NEW_RECORD_VERSION` it cannot create a record that the server lacks. */
const FOREIGN_RECORD_VERSION = -1;

type SentEntry = RecordEntry & Required<Pick<RecordEntry, "sentChange">>;

export function queueEdit<Entry extends RecordEntry>(
  entry: Entry,
  record: Entry["record"],
  changedFields: readonly string[],
): Entry {
  return {
    ...entry,
    record,
    sentChange: entry.sentChange && {
      snapshot: entry.record,
      ...entry.sentChange,
    },
    queuedFields: mergeFields(entry.queuedFields, changedFields),
    invalidPaths: undefined,
  };
}

/** Returns `entry` itself if it has an unanswered change, which must be sent again unaltered. */
export function markAsSent(
  entry: RecordEntry,
  createId: () => string,
): SentEntry {
  if (hasSentChange(entry)) return entry;
  const sentChange = {
    mutationId: createId(),
    changedFields: entry.queuedFields ?? [],
  };
  if (entry.type === "card" && isEditedAndDeleted(entry)) {
    // The fields may cover a restore, an edit and a deletion. As one change, the server would
    // take them for an edit of a deleted card and make a conflicted copy.
    const snapshot = { ...entry.record, deletedAt: null };
    return {
      ...entry,
      sentChange: { ...sentChange, snapshot },
      queuedFields: ["deletedAt"],
    };
  }
  return { ...entry, sentChange, queuedFields: undefined };
}

function hasSentChange(entry: RecordEntry): entry is SentEntry {
  return entry.sentChange !== undefined;
}

function isEditedAndDeleted({
  record,
  queuedFields = [],
}: RecordEntry<"card">): boolean {
  return (
    record.deletedAt !== null &&
    queuedFields.includes("deletedAt") &&
    queuedFields.some(isContentField)
  );
}

export function buildPushChange({
  type,
  record,
  sentChange,
}: SentEntry): PushChange {
  const sentRecord = sentChange.snapshot ?? record;
  return {
    mutationId: sentChange.mutationId,
    type,
    id: sentRecord.id,
    baseVersion: sentRecord.version,
    updatedAt: sentRecord.updatedAt,
    changedFields: sentChange.changedFields,
    data: getRecordData(sentRecord),
  } as PushChange;
}

export function applyPushResult<Entry extends RecordEntry>(
  entry: Entry,
  change: PushChange,
  result: PushResult,
): Entry {
  if (result.status === 422) {
    return {
      ...entry,
      sentChange: undefined,
      queuedFields: mergeFields(change.changedFields, entry.queuedFields),
      // An edit made during the request may already have corrected the record.
      invalidPaths: entry.queuedFields?.some(isContentField)
        ? undefined
        : Object.keys(result.error?.fields ?? {}),
    };
  }
  // A save from a stale editor sets its own base, which has to stay stale.
  const isSameBase = entry.record.version === change.baseVersion;
  const version = isSameBase
    ? (result.version ?? change.baseVersion)
    : entry.record.version;
  const record =
    version === entry.record.version
      ? entry.record
      : { ...entry.record, version };
  return { ...entry, record, sentChange: undefined };
}

/** Queues the whole content, because the versions of a restored server mean nothing to this device. */
export function requeueAfterRestore<Entry extends RecordEntry>(
  entry: Entry,
  userId: string,
): Entry {
  const { record, sentChange, queuedFields } = entry;
  const version =
    record.ownerId === userId ? NEW_RECORD_VERSION : FOREIGN_RECORD_VERSION;
  return {
    ...entry,
    record: { ...record, version },
    sentChange: undefined,
    queuedFields: mergeFields(
      listContentFields(record),
      sentChange?.changedFields,
      queuedFields,
    ),
  };
}
