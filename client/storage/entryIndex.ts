import { getEntryKey } from "./keys";
import {
  type EntryUpdate,
  hasUnsyncedChange,
  type RecordEntry,
  type RecordType,
} from "./recordEntry";

/** The in-memory copy of one account's stored entries, indexed by id and by storage key. */
export class EntryIndex {
  readonly unsyncedEntries = new Set<RecordEntry>();
  private readonly userId: string;
  private readonly entriesByKey = new Map<string, Set<RecordEntry>>();
  private readonly entriesById: Record<RecordType, Map<string, RecordEntry>> = {
    card: new Map(),
    case: new Map(),
    milestone: new Map(),
  };

  constructor(userId: string) {
    this.userId = userId;
  }

  getEntry<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordEntry<Type> | undefined {
    return this.entriesById[type].get(id) as RecordEntry<Type> | undefined;
  }

  listEntries(): RecordEntry[] {
    return Object.values(this.entriesById).flatMap((entries) => [
      ...entries.values(),
    ]);
  }

  listEntriesOfKey(key: string): RecordEntry[] {
    return [...(this.entriesByKey.get(key) ?? [])];
  }

  /** Returns what each key that `updates` touch would hold after them. */
  previewUpdates(
    updates: readonly EntryUpdate[],
  ): Map<string, Set<RecordEntry>> {
    const preview = new Map<string, Set<RecordEntry>>();
    const getSiblings = (entry: RecordEntry): Set<RecordEntry> => {
      const key = getEntryKey(this.userId, entry);
      const siblings = preview.get(key) ?? new Set(this.entriesByKey.get(key));
      preview.set(key, siblings);
      return siblings;
    };
    for (const { previous, next } of updates) {
      if (previous) getSiblings(previous).delete(previous);
      if (next) getSiblings(next).add(next);
    }
    return preview;
  }

  applyUpdate({ previous, next }: EntryUpdate): void {
    if (previous) {
      this.entriesByKey
        .get(getEntryKey(this.userId, previous))
        ?.delete(previous);
      this.entriesById[previous.type].delete(previous.record.id);
      this.unsyncedEntries.delete(previous);
    }
    if (next) {
      const key = getEntryKey(this.userId, next);
      const siblings = this.entriesByKey.get(key) ?? new Set();
      this.entriesByKey.set(key, siblings.add(next));
      this.entriesById[next.type].set(next.record.id, next);
      if (hasUnsyncedChange(next)) this.unsyncedEntries.add(next);
    }
  }
}
