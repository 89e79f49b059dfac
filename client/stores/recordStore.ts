import { z } from "zod";
import { create } from "zustand";

import type { PulledRecord } from "@/api/types";
import type { Card, CardContent } from "@/lib/cards/cardSchema";
import {
  type CardEditBase,
  RecordNotFoundError,
  type RecordWrite,
} from "@/sync/localWrites";

import type { RecordMaps } from "./recordMaps";
import { getAccountRuntime } from "./runtime";

export type { CardEditBase, RecordWrite };

export interface RecordState extends RecordMaps {
  hasLoadedCards: boolean;
  /** Cases and milestones load after the cards. */
  hasLoadedCases: boolean;
}

export const useRecordStore = create<RecordState>(() => ({
  cards: new Map(),
  cases: new Map(),
  milestonesByCaseId: new Map(),
  hasLoadedCards: false,
  hasLoadedCases: false,
}));

// A card that the server rejected must stay editable, so its content is not validated here.
const cardIdentitySchema = z.object({ id: z.string(), version: z.int() });

export const cardEditBaseSchema: z.ZodType<CardEditBase> = z.object({
  card: z.custom<Card>((value) => cardIdentitySchema.safeParse(value).success),
  receivedAt: z.string().nullable(),
});

/** Resolves once `writes` are stored on the device, and starts a sync. Rejects if storage fails. */
export async function writeRecords(
  writes: readonly RecordWrite[],
): Promise<void> {
  const { engine, scheduler } = getAccountRuntime();
  await engine.writeRecords(writes);
  void scheduler.requestSync();
}

/** Returns what `saveCardEdit` needs to detect someone else's edit. It is JSON-serializable. */
export function getCardEditBase(cardId: string): CardEditBase {
  const base = getAccountRuntime().engine.getCardEditBase(cardId);
  if (!base) throw new RecordNotFoundError("card", cardId);
  return base;
}

export async function saveCardEdit(
  base: CardEditBase,
  content: CardContent,
): Promise<void> {
  const { engine, scheduler } = getAccountRuntime();
  await engine.saveCardEdit(base, content);
  void scheduler.requestSync();
}

/** Stores a record that the server created, such as a downloaded template, ahead of the next pull. */
export async function storeServerRecord(record: PulledRecord): Promise<void> {
  const { engine, userId } = getAccountRuntime();
  // The response can arrive after another account has signed in.
  if (record.ownerId === userId) await engine.storeServerRecord(record);
}
