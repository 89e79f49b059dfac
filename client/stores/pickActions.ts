import type { PickStatus } from "@/lib/cases/caseSchema";
import type { CasePickLine } from "@/lib/pick-lists/dayPickList";
import { applyHoldQuantity } from "@/lib/pick-lists/holdSuggestions";
import { applyPickStatus } from "@/lib/pick-lists/pickList";

import { type RecordWrite, writeRecords } from "./recordStore";

/** Sets `status` on each of `targets`; null clears it. */
export function setPickStatus(
  targets: readonly CasePickLine[],
  status: PickStatus | null,
): Promise<void> {
  return writeRecords(
    targets.map(({ surgicalCase, line }): RecordWrite => ({
      type: "case",
      id: surgicalCase.id,
      update: ({ pickStatuses }) => ({
        pickStatuses: applyPickStatus(pickStatuses, line, status),
      }),
    })),
  );
}

export function setHoldQuantity(
  cardId: string,
  itemId: string,
  holdQuantity: number,
): Promise<void> {
  return writeRecords([
    {
      type: "card",
      id: cardId,
      update: ({ items }) => ({
        items: applyHoldQuantity(items, itemId, holdQuantity),
      }),
    },
  ]);
}
