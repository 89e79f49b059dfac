import isDeepEqual from "fast-deep-equal";

import type { PulledRecord, PullResponse } from "@/api/types";
import { type Collection, getCollection } from "@/storage/keys";
import { hasUnsyncedChange, type RecordEntry } from "@/storage/recordEntry";
import type { WriteBatch } from "@/storage/writeBatch";

export function buildPulledEntry(
  { type, id, ownerId, version, updatedAt, data }: PulledRecord,
  receivedAt?: string,
): RecordEntry {
  const record = { id, ownerId, version, updatedAt, ...data };
  return { type, record, receivedAt } as RecordEntry;
}

export function filterFeedPage(
  page: PullResponse,
  collection: Collection,
): PullResponse {
  const isInCollection = ({ type }: Pick<PulledRecord, "type">) =>
    getCollection(type) === collection;
  return {
    ...page,
    records: page.records.filter(isInCollection),
    removals: page.removals.filter(isInCollection),
  };
}

/** Skips records with an unsynced change: the server sends them again once it has answered it. */
export function storeFeedPage(
  batch: WriteBatch,
  page: Pick<PullResponse, "records" | "removals">,
  now: Date,
): void {
  const timestamp = now.toISOString();
  for (const record of page.records) {
    const current = batch.getEntry(record.type, record.id);
    if (current && hasUnsyncedChange(current)) continue;

    const isSameVersion = current?.record.version === record.version;
    const entry = buildPulledEntry(
      record,
      isSameVersion ? current.receivedAt : timestamp,
    );
    if (batch.canWrite(entry) && !isDeepEqual(entry.record, current?.record))
      batch.putEntry(entry);
  }
  for (const { type, id } of page.removals) {
    const entry = batch.getEntry(type, id);
    if (entry && !hasUnsyncedChange(entry) && batch.canWrite(entry))
      batch.removeEntry(entry);
  }
}
