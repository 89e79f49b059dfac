import { StorageError } from "./errors";
import type { RecordEntry } from "./recordEntry";

/** Android writes a value of more than 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const RECORD_TYPES: readonly unknown[] = ["card", "case", "milestone"];

export function serializeValue(value: unknown): string {
  const text = JSON.stringify(value);
  const canExceedLimit =
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (
    canExceedLimit &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  ) {
    throw new StorageError(
      "write",
      `The value exceeds ${MAX_VALUE_BYTES} bytes`,
    );
  }
  return text;
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null if `text` is corrupt. Record fields are not validated, to keep start-up fast. */
export function parseEntries(text: string): RecordEntry[] | null {
  const value = parseJson(text);
  return Array.isArray(value) && value.every(isRecordEntry) ? value : null;
}

function isRecordEntry(value: unknown): value is RecordEntry {
  const entry = value as Partial<RecordEntry> | null;
  return (
    RECORD_TYPES.includes(entry?.type) && typeof entry?.record?.id === "string"
  );
}
