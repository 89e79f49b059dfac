/** The fields that every synced record has beside its data. */
export interface RecordEnvelope {
  id: string;
  ownerId: string;
  /** 0 until the server has stored the record. */
  version: number;
  updatedAt: string;
}
