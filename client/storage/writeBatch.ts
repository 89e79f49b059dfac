import type { EntryIndex } from "./entryIndex";
import { StorageError } from "./errors";
import type { EntryUpdate, RecordEntry, RecordType } from "./recordEntry";

/** Collects the updates of one repository write. Its reads see its own earlier updates. */
export class WriteBatch {
  /** Returns false if the entry's key could not be read, so that writing it would erase data. */
  readonly canWrite: (entry: RecordEntry) => boolean;
  private readonly index: EntryIndex;
  private readonly updates = new Map<string, EntryUpdate>();

  constructor(index: EntryIndex, canWrite: (entry: RecordEntry) => boolean) {
    this.index = index;
    this.canWrite = canWrite;
  }

  getEntry<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordEntry<Type> | undefined {
    const update = this.updates.get(`${type}/${id}`);
    return update
      ? (update.next as RecordEntry<Type> | undefined)
      : this.index.getEntry(type, id);
  }

  putEntry(entry: RecordEntry): void {
    this.addUpdate(entry, entry);
  }

  removeEntry(entry: RecordEntry): void {
    this.addUpdate(entry, undefined);
  }

  listUpdates(): EntryUpdate[] {
    return [...this.updates.values()].filter(
      ({ previous, next }) => previous !== next,
    );
  }

  private addUpdate(target: RecordEntry, next: RecordEntry | undefined): void {
    const { type, record } = target;
    if (!this.canWrite(target)) {
      throw new StorageError(
        "read",
        `The key of ${type} ${record.id} is unreadable`,
      );
    }
    this.updates.set(`${type}/${record.id}`, {
      previous: this.index.getEntry(type, record.id),
      next,
    });
  }
}
