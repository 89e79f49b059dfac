/**
 * Per-account values that never sync, such as drafts. Operations apply in the order of the calls.
 * Signing out removes the values whose name starts with "cache/", and keeps the others.
 */
import type { ZodType } from "zod";

import type { KeyValueStore } from "@/services/types";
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

export function writeUserValue(name: string, value: unknown): Promise<void> {
  return enqueueOperation(name, (store, key) =>
    writeJsonValue(store, key, value),
  );
}

export function removeUserValue(name: string): Promise<void> {
  return enqueueOperation(name, removeValue);
}

async function enqueueOperation<Result>(
  name: string,
  operation: (store: KeyValueStore, key: string) => Promise<Result>,
): Promise<Result> {
  const { keyValueStore } = getServices();
  const key = buildUserKey(getAccountRuntime().userId, "values", name);
  return operations.enqueue(() => operation(keyValueStore, key));
}
