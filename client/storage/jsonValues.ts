import type { ZodType } from "zod";

import type { SecureStore } from "@/services/types";

import { wrapStorageError } from "./errors";
import { parseJson, serializeValue } from "./serialization";

/** Resolves to null if the value is absent or does not match `schema`. Rejects if the read fails. */
export async function readJsonValue<Value>(
  store: SecureStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await wrapStorageError("read", store.getItem(key));
  return text === null
    ? null
    : (schema.safeParse(parseJson(text)).data ?? null);
}

export async function writeJsonValue(
  store: SecureStore,
  key: string,
  value: unknown,
): Promise<void> {
  await wrapStorageError("write", store.setItem(key, serializeValue(value)));
}

export async function removeValue(
  store: SecureStore,
  key: string,
): Promise<void> {
  await wrapStorageError("write", store.removeItem(key));
}
