import type { SerializedChange } from "@/api/sync";
import type { PushChange, PushResult } from "@/api/types";
import type { RecordEntry } from "@/storage/recordEntry";
import type { WriteBatch } from "@/storage/writeBatch";

import { applyPushResult, buildPushChange, markAsSent } from "./changeQueue";

export const MAX_CHANGES_PER_PUSH = 500;

/** What the server commits at once. Larger batches would overlap less with the device's storage. */
const MAX_CARDS_PER_PUSH = 100;

/** At three bytes a character, this still fits the server's limit of 8 MB. */
const MAX_PUSH_CHARACTERS = 2_500_000;

/** Marks up to `maxChangeCount` of `entries` as sent, and returns their changes. */
export function preparePush(
  batch: WriteBatch,
  entries: readonly RecordEntry[],
  maxChangeCount: number,
  createId: () => string,
): SerializedChange[] {
  const changes: SerializedChange[] = [];
  let characterCount = 0;
  let cardCount = 0;
  for (const entry of entries) {
    if (entry.invalidPaths !== undefined || !batch.canWrite(entry)) continue;
    const sentEntry = markAsSent(entry, createId);
    const change = buildPushChange(sentEntry);
    const json = JSON.stringify(change);
    characterCount += json.length;
    if (changes.length > 0 && characterCount > MAX_PUSH_CHARACTERS) break;

    batch.putEntry(sentEntry);
    changes.push({ change, json });
    if (entry.type === "card") cardCount += 1;
    if (changes.length === maxChangeCount || cardCount === MAX_CARDS_PER_PUSH)
      break;
  }
  return changes;
}

/** Queues the rejections that named no field. Their cause may have been a proxy's transient fault. */
export function requeueUnexplainedRejections(
  batch: WriteBatch,
  entries: readonly RecordEntry[],
): void {
  for (const entry of entries) {
    if (entry.invalidPaths?.length === 0 && batch.canWrite(entry))
      batch.putEntry({ ...entry, invalidPaths: undefined });
  }
}

export interface AnsweredChange {
  change: PushChange;
  result: PushResult;
}

export function matchResults(
  changes: readonly PushChange[],
  results: readonly PushResult[],
): AnsweredChange[] {
  const resultsById = new Map(
    results.map((result) => [result.mutationId, result]),
  );
  return changes.map((change) => {
    const result = resultsById.get(change.mutationId);
    if (!result)
      throw new Error(
        `The push response has no result for mutationId ${change.mutationId}`,
      );
    return { change, result };
  });
}

export function storePushResults(
  batch: WriteBatch,
  answers: readonly AnsweredChange[],
): void {
  for (const { change, result } of answers) {
    const entry = batch.getEntry(change.type, change.id);
    if (entry && batch.canWrite(entry))
      batch.putEntry(applyPushResult(entry, change, result));
  }
}
