import type {
  PulledRecord,
  PullResponse,
  PushChange,
  PushResult,
} from "@/api/types";
import type { Card } from "@/lib/cards/cardSchema";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import type { RecordType } from "@/storage/recordEntry";

export interface FakeRecords {
  cards?: readonly Card[];
  cases?: readonly Case[];
  milestones?: readonly Milestone[];
}

interface FeedEntry {
  type: RecordType;
  id: string;
  sequenceNumber: number;
  record?: PulledRecord;
}

/** One user's change feed. It accepts every change: conflict rules are tested on the real server. */
export class FakeFeed {
  private readonly entries = new Map<string, FeedEntry>();
  private sequenceNumber = 0;

  /** Adds or replaces records, as another device would. The app sees them at its next sync. */
  putRecords({ cards = [], cases = [], milestones = [] }: FakeRecords): void {
    const recordsByType = { card: cards, case: cases, milestone: milestones };
    for (const [type, records] of Object.entries(recordsByType)) {
      for (const { id, ownerId, version, updatedAt, ...data } of records) {
        this.putRecord({
          type,
          id,
          ownerId,
          version,
          updatedAt,
          data,
        } as PulledRecord);
      }
    }
  }

  removeRecord(type: RecordType, id: string): void {
    this.appendEntry(type, id);
  }

  getRecord(id: string): PulledRecord | undefined {
    return this.entries.get(id)?.record;
  }

  applyChange(
    { mutationId, type, id, updatedAt, data }: PushChange,
    senderId: string,
  ): PushResult {
    const stored = this.getRecord(id);
    const version = (stored?.version ?? 0) + 1;
    const ownerId = stored?.ownerId ?? senderId;
    this.putRecord({
      type,
      id,
      ownerId,
      version,
      updatedAt,
      data,
    } as PulledRecord);
    return { mutationId, status: 200, version };
  }

  readPage(cursor?: unknown): Omit<PullResponse, "user" | "memberships"> {
    const entries = [...this.entries.values()].filter(
      (entry) => entry.sequenceNumber > Number(cursor ?? 0),
    );
    return {
      records: entries.flatMap(({ record }) => record ?? []),
      removals: entries.flatMap(({ type, id, record }) =>
        record ? [] : { type, id },
      ),
      cursor: String(this.sequenceNumber),
      hasMore: false,
    };
  }

  private putRecord(record: PulledRecord): void {
    this.appendEntry(record.type, record.id, record);
  }

  private appendEntry(
    type: RecordType,
    id: string,
    record?: PulledRecord,
  ): void {
    this.sequenceNumber += 1;
    this.entries.set(id, {
      type,
      id,
      record,
      sequenceNumber: this.sequenceNumber,
    });
  }
}
