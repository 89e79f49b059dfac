import { z } from "zod";
import { create } from "zustand";

import { getCardContent } from "@/lib/cards/cardContent";
import {
  type Card,
  type CardContent,
  cardContentSchema,
} from "@/lib/cards/cardSchema";

import { useSessionStore } from "./sessionStore";
import { readUserValue, removeUserValue, writeUserValue } from "./userValues";

const VERSIONS_NAME = "cache/seenCardVersions";
const versionsSchema = z.record(z.string(), z.int());

type Versions = z.infer<typeof versionsSchema>;

/** The version of each team card when the user last opened it; null until loaded. */
export const useSeenCardStore = create<{ versions: Versions | null }>()(() => ({
  versions: null,
}));

function getSnapshotName(cardId: string): string {
  return `cache/seenCard/${cardId}`;
}

function hasUnseenUpdate(card: Card, versions: Versions | null): boolean {
  const seenVersion = versions?.[card.id];
  return (
    card.teamId !== null &&
    seenVersion !== undefined &&
    card.version > seenVersion &&
    card.updatedById !== useSessionStore.getState().user?.id
  );
}

/** Returns whether someone else has changed the team card since the user last opened it. */
export function useHasUnseenUpdate(card: Card): boolean {
  return useSeenCardStore((state) => hasUnseenUpdate(card, state.versions));
}

export async function loadSeenVersions(): Promise<void> {
  useSeenCardStore.setState({ versions: null });
  const versions = await readUserValue(VERSIONS_NAME, versionsSchema);
  useSeenCardStore.setState({ versions: versions ?? {} });
}

function saveVersions(versions: Versions): Promise<void> {
  useSeenCardStore.setState({ versions });
  return writeUserValue(VERSIONS_NAME, versions);
}

/** Records a team card as seen. Resolves to the content seen before if it had an unseen update. */
export async function markCardSeen(card: Card): Promise<CardContent | null> {
  const { versions } = useSeenCardStore.getState();
  if (versions === null || card.teamId === null) return null;
  const snapshotName = getSnapshotName(card.id);
  const [previousContent] = await Promise.all([
    hasUnseenUpdate(card, versions)
      ? readUserValue(snapshotName, cardContentSchema)
      : null,
    writeUserValue(snapshotName, getCardContent(card)),
    saveVersions({ ...versions, [card.id]: card.version }),
  ]);
  return previousContent;
}

/** Removes the snapshots of cards that have left the phone. */
export async function pruneSeenCards(
  cards: ReadonlyMap<string, Card>,
): Promise<void> {
  const entries = Object.entries(useSeenCardStore.getState().versions ?? {});
  const removedEntries = entries.filter(([cardId]) => !cards.has(cardId));
  if (removedEntries.length === 0) return;
  await Promise.all([
    ...removedEntries.map(([cardId]) =>
      removeUserValue(getSnapshotName(cardId)),
    ),
    saveVersions(
      Object.fromEntries(entries.filter(([cardId]) => cards.has(cardId))),
    ),
  ]);
}
