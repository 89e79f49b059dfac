import isDeepEqual from "fast-deep-equal";

import type { RecordEnvelope } from "@/lib/records";

/** Metadata changes only when a change names it. The server sets the `updatedBy` fields. */
const NON_CONTENT_FIELDS = new Set([
  "teamId",
  "deletedAt",
  "verifiedAt",
  "updatedById",
  "updatedByName",
]);

export function isContentField(field: string): boolean {
  return !NON_CONTENT_FIELDS.has(field);
}

export function getRecordData<Value extends RecordEnvelope>(
  record: Value,
): Omit<Value, keyof RecordEnvelope> {
  const { id, ownerId, version, updatedAt, ...data } = record;
  return data;
}

export function listContentFields(record: RecordEnvelope): string[] {
  return Object.keys(getRecordData(record)).filter(isContentField);
}

/** Returns the keys of either object whose values differ. */
export function listDifferingKeys<Value extends object>(
  before: Value,
  after: Value,
): (keyof Value & string)[] {
  const keys = Object.keys({ ...before, ...after }) as (keyof Value & string)[];
  return keys.filter((key) => !isDeepEqual(before[key], after[key]));
}

/** Returns the `changedFields` of a change, which names each key of `pickStatuses` separately. */
export function listChangedFields<
  Value extends RecordEnvelope & { pickStatuses?: Record<string, string> },
>(before: Value, after: Value): string[] {
  return listDifferingKeys(before, after).flatMap((field) => {
    if (field !== "pickStatuses") return [field];
    const keys = listDifferingKeys(
      before.pickStatuses ?? {},
      after.pickStatuses ?? {},
    );
    return keys.map((key) => `pickStatuses.${key}`);
  });
}

export function mergeFields(
  ...fieldLists: (readonly string[] | undefined)[]
): string[] {
  return [...new Set(fieldLists.flatMap((fields) => fields ?? []))];
}
