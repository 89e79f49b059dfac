import isDeepEqual from "fast-deep-equal";

import type { PulledRecord, PullResponse } from "@/api/types";
import { type Collection, getCollection } from "@/storage/keys";
import { hasUnsyncedChange, type RecordEntry } from "@/storage/recordEntry";
import type { WriteBatch } from "@/storage/writeBatch";

export function buildPulledEntry(
  { type, data, ...envelope }: PulledRecord,
  receivedAt?: string,
): RecordEntry {
  return { type, record: { ...envelope, ...data }, receivedAt } as RecordEntry;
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

/** Returns at least one page, each of at most `maxRecordCount` records. The first has the removals. */
export function splitFeedPage(
  page: PullResponse,
  maxRecordCount: number,
): PullResponse[] {
  const chunks = [{ ...page, records: page.records.slice(0, maxRecordCount) }];
  for (
    let offset = maxRecordCount;
    offset < page.records.length;
    offset += maxRecordCount
  ) {
    const records = page.records.slice(offset, offset + maxRecordCount);
    chunks.push({ ...page, records, removals: [] });
  }
  return chunks;
}

/** Skips records with an unsynced change: the server sends them again once it has answered it. */
export function storeFeedPage(
  batch: WriteBatch,
  page: PullResponse,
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
