/**
 * Per-account values that never sync, such as drafts. Operations apply in the order of the calls.
 * Signing out removes the values whose name starts with "cache/", and keeps the others.
 */
import type { ZodType } from "zod";

import type { KeyValueStore } from "@/services/types";
import { wrapStorageError } from "@/storage/errors";
import {
  readJsonValue,
  removeValue,
  writeJsonValue,
} from "@/storage/jsonValues";
import { buildUserKey } from "@/storage/keys";
import { TaskQueue } from "@/storage/taskQueue";

import { getAccountRuntime, getServices } from "./runtime";

const operations = new TaskQueue();

/** Resolves to null if the value is absent or does not match `schema`. Rejects if the read fails. */
export function readUserValue<Value>(
  name: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return enqueueOperation(name, (store, key) =>
    readJsonValue(store, key, schema),
  );
}

export async function writeUserValue(
  name: string,
  value: unknown,
): Promise<void> {
  getAccountRuntime().valueIndex.names.add(name);
  return enqueueOperation(name, (store, key) =>
    writeJsonValue(store, key, value),
  );
}

export function removeUserValue(name: string): Promise<void> {
  return enqueueOperation(name, removeValue);
}

/** Lists the stored names once, for `isUserValueAbsent`. */
export async function indexUserValues(): Promise<void> {
  const { valueIndex } = getAccountRuntime();
  await enqueueOperation("", async (store, prefix) => {
    for (const key of await wrapStorageError("read", store.getAllKeys())) {
      if (key.startsWith(prefix))
        valueIndex.names.add(key.slice(prefix.length));
    }
    valueIndex.isComplete = true;
  });
}

/** Returns true only if `readUserValue` is certain to resolve to null, so that a screen need not wait for it. */
export function isUserValueAbsent(name: string): boolean {
  const { names, isComplete } = getAccountRuntime().valueIndex;
  return isComplete && !names.has(name);
}

async function enqueueOperation<Result>(
  name: string,
  operation: (store: KeyValueStore, key: string) => Promise<Result>,
): Promise<Result> {
  const { keyValueStore } = getServices();
  const key = buildUserKey(getAccountRuntime().userId, "values", name);
  return operations.enqueue(() => operation(keyValueStore, key));
}
