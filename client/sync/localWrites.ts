import { mergeCardContent } from "@/lib/cards/cardMerge";
import type { Card, CardContent } from "@/lib/cards/cardSchema";
import type { RecordEnvelope } from "@/lib/records";
import type {
  RecordByType,
  RecordEntry,
  RecordType,
} from "@/storage/recordEntry";
import type { WriteBatch } from "@/storage/writeBatch";

import { NEW_RECORD_VERSION, queueEdit } from "./changeQueue";
import {
  listChangedFields,
  listContentFields,
  listDifferingKeys,
} from "./recordFields";

type RecordData<Type extends RecordType> = Omit<
  RecordByType[Type],
  keyof RecordEnvelope
>;

type RecordCreation = {
  [Type in RecordType]: { type: Type; id: string; create: RecordData<Type> };
}[RecordType];

type RecordUpdate<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    type: Key;
    id: string;
    update: (current: RecordByType[Key]) => Partial<RecordData<Key>>;
  };
}[Type];

export type RecordWrite = RecordCreation | RecordUpdate;

/** The state of a card when an editor opened it. */
export interface CardEditBase {
  card: Card;
  receivedAt: string | null;
}

interface WriteContext {
  userId: string;
  now: Date;
}

export class RecordNotFoundError extends Error {
  override readonly name = "RecordNotFoundError";

  constructor(type: RecordType, id: string) {
    super(`No ${type} has the id ${id}`);
  }
}

export function applyRecordWrite(
  batch: WriteBatch,
  write: RecordWrite,
  context: WriteContext,
): void {
  const entry = batch.getEntry(write.type, write.id);
  if (entry) {
    // Creating an existing record is the retry of a write that had reported a failure.
    const values =
      "create" in write ? write.create : computeUpdate(write, entry);
    batch.putEntry(editEntry(entry, values, context.now));
  } else if ("create" in write) {
    batch.putEntry(createEntry(write, context));
  } else {
    throw new RecordNotFoundError(write.type, write.id);
  }
}

/**
 * Applies what `content` changed in `base`. If someone else's edit has arrived since, the
 * change keeps the version of `base`, so that the server treats it as a conflict.
 */
export function applyCardEdit(
  batch: WriteBatch,
  base: CardEditBase,
  content: CardContent,
  now: Date,
): void {
  // If the card was removed meanwhile, the server keeps the edit as a conflicted copy.
  const entry = batch.getEntry("card", base.card.id) ?? {
    type: "card",
    record: base.card,
  };
  const values = mergeCardContent(base.card, content, entry.record);
  const editedEntry = editEntry(entry, values, now);
  if (editedEntry === entry) return;

  const { version } = hasReceivedEdit(entry, base) ? base.card : entry.record;
  batch.putEntry({
    ...editedEntry,
    record: { ...editedEntry.record, version },
  });
}

function hasReceivedEdit(
  entry: RecordEntry<"card">,
  base: CardEditBase,
): boolean {
  if ((entry.receivedAt ?? null) === base.receivedAt) return false;
  const contentFields = listContentFields(base.card);
  return listDifferingKeys(base.card, entry.record).some((field) =>
    contentFields.includes(field),
  );
}

function computeUpdate<Type extends RecordType>(
  write: RecordUpdate<Type>,
  entry: RecordEntry<Type>,
): object {
  return write.update(entry.record);
}

function createEntry(
  { type, id, create }: RecordCreation,
  { userId, now }: WriteContext,
): RecordEntry {
  const record = {
    ...create,
    id,
    ownerId: userId,
    version: NEW_RECORD_VERSION,
    updatedAt: now.toISOString(),
  };
  return {
    type,
    record,
    queuedFields: listContentFields(record),
  } as RecordEntry;
}

function editEntry<Entry extends RecordEntry>(
  entry: Entry,
  values: object,
  now: Date,
): Entry {
  const { id, ownerId, version, updatedAt } = entry.record;
  const record = {
    ...entry.record,
    ...values,
    id,
    ownerId,
    version,
    updatedAt,
  };
  const changedFields = listChangedFields(entry.record, record);
  if (changedFields.length === 0) return entry;
  // Until the next pull, this edit would be attributed to the previous author.
  const author =
    entry.type === "card" ? { updatedById: null, updatedByName: null } : {};
  return queueEdit(
    entry,
    { ...record, ...author, updatedAt: now.toISOString() },
    changedFields,
  );
}
