import type { RecordEntry, RecordType } from "./recordEntry";

const FORMAT_VERSION = 1;

/** Two hexadecimal digits give 256 buckets: about 40 cases each at 10,000 cases. */
const BUCKET_ID_LENGTH = 2;

export const ACCOUNT_KEY = `v${FORMAT_VERSION}/account`;

// The secure store does not accept "/" in a key.
export const TOKENS_KEY = `v${FORMAT_VERSION}.tokens`;

/** The `cases` collection also holds the milestones. */
export type Collection = "cards" | "cases";

type Namespace = Collection | "sync" | "values" | "quarantine";

export function getCollection(type: RecordType): Collection {
  return type === "card" ? "cards" : "cases";
}

export function getUserKeyPrefix(userId: string): string {
  return `${userId}/v${FORMAT_VERSION}/`;
}

/** Without `name`, returns the prefix of every key in `namespace`. */
export function buildUserKey(
  userId: string,
  namespace: Namespace,
  name = "",
): string {
  return `${getUserKeyPrefix(userId)}${namespace}/${name}`;
}

export function getEntryKey(userId: string, entry: RecordEntry): string {
  if (entry.type === "card")
    return buildUserKey(userId, "cards", entry.record.id);
  const caseId = entry.type === "case" ? entry.record.id : entry.record.caseId;
  return buildUserKey(userId, "cases", caseId.slice(0, BUCKET_ID_LENGTH));
}
