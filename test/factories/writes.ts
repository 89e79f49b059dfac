import type { RecordByType, RecordType } from "@/storage/recordEntry";
import type { RecordWrite } from "@/sync/localWrites";
import { getRecordData } from "@/sync/recordFields";

export function buildCreateWrite<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): RecordWrite {
  return { type, id: record.id, create: getRecordData(record) } as RecordWrite;
}
