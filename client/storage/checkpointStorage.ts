import { z } from "zod";

import type { KeyValueStore } from "@/services/types";

import { readJsonValue, removeValue, writeJsonValue } from "./jsonValues";
import { buildUserKey } from "./keys";

const checkpointSchema = z.object({
  cursor: z.string().nullable(),
  /** Null until a pull has reached the end of the feed. */
  lastSyncedAt: z.string().nullable(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

function getCheckpointKey(userId: string): string {
  return buildUserKey(userId, "sync", "checkpoint");
}

export async function readCheckpoint(
  store: KeyValueStore,
  userId: string,
): Promise<Checkpoint> {
  const checkpoint = await readJsonValue(
    store,
    getCheckpointKey(userId),
    checkpointSchema,
  );
  return checkpoint ?? { cursor: null, lastSyncedAt: null };
}

export function writeCheckpoint(
  store: KeyValueStore,
  userId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  return writeJsonValue(store, getCheckpointKey(userId), checkpoint);
}

export function removeCheckpoint(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  return removeValue(store, getCheckpointKey(userId));
}
