import { buildCardData } from "@/lib/cards/cardContent";
import { listActiveCards } from "@/lib/cards/cardList";
import type { Checkpoint } from "@/lib/checkpoint";
import type { ColumnLayout } from "@/lib/import/columnLayouts";
import {
  buildImportPreview,
  type ImportOptions,
  type ImportPreview,
  type PreviewCard,
} from "@/lib/import/importPreview";

import { type RecordWrite, useRecordStore } from "./recordStore";
import { getAccountRuntime, getServices } from "./runtime";

const SAVE_BATCH_SIZE = 25;

/** Builds the preview against the user's cards. It stores nothing. */
export function previewImport(
  layouts: readonly ColumnLayout[],
  choices: Pick<ImportOptions, "defaults" | "shouldRestoreSizes">,
  checkpoint: Checkpoint,
): Promise<ImportPreview> {
  const { createId } = getServices();
  const existingCards = listActiveCards(useRecordStore.getState().cards);
  return buildImportPreview(
    layouts,
    { ...choices, existingCards, createId },
    checkpoint,
  );
}

/** Saves `cards` as private cards. After a failure, calling it again saves only the rest. */
export async function saveImportedCards(
  cards: readonly PreviewCard[],
  checkpoint: Checkpoint,
): Promise<void> {
  const storedCards = useRecordStore.getState().cards;
  const newCards = cards.filter((card) => !storedCards.has(card.id));
  const { engine, scheduler } = getAccountRuntime();
  try {
    for (let start = 0; start < newCards.length; start += SAVE_BATCH_SIZE) {
      await checkpoint(start / newCards.length);
      const batch = newCards.slice(start, start + SAVE_BATCH_SIZE);
      await engine.writeRecords(batch.map(buildCardWrite));
    }
  } finally {
    // A sync rewrites each card three times, which the remaining batches would wait behind.
    void scheduler.requestSync();
  }
}

function buildCardWrite({ id, content }: PreviewCard): RecordWrite {
  return { type: "card", id, create: buildCardData(content) };
}
