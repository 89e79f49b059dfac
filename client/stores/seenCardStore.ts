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
/** Stored in place of a version, when the card itself no longer shows its unseen update. */
const UNSEEN_UPDATE_MARKER = "unseen";
const versionsSchema = z.record(
  z.string(),
  z.union([z.int(), z.literal(UNSEEN_UPDATE_MARKER)]),
);

type Versions = z.infer<typeof versionsSchema>;

/** The version of each team card when the user last opened it; null until loaded. */
const useSeenCardStore = create<{ versions: Versions | null }>()(() => ({
  versions: null,
}));

function getSnapshotName(cardId: string): string {
  return `cache/seenCard/${cardId}`;
}

export function isUpdatedByTeammate({ updatedById }: Card): boolean {
  return (
    updatedById !== null && updatedById !== useSessionStore.getState().user?.id
  );
}

function hasUnseenUpdate(
  card: Card | undefined,
  versions: Versions | null,
): boolean {
  if (!card?.teamId) return false;
  const seenVersion = versions?.[card.id];
  if (seenVersion === undefined) return false;
  return (
    seenVersion === UNSEEN_UPDATE_MARKER ||
    (card.version > seenVersion && isUpdatedByTeammate(card))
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

/** Keeps an unseen update flagged when a bulk edit makes the user the card's last author. */
export async function preserveUnseenUpdates(
  previousCards: ReadonlyMap<string, Card>,
  cards: ReadonlyMap<string, Card>,
): Promise<void> {
  const { versions } = useSeenCardStore.getState();
  const markers = Object.keys(versions ?? {})
    .filter(
      (cardId) =>
        cards.has(cardId) &&
        hasUnseenUpdate(previousCards.get(cardId), versions) &&
        !hasUnseenUpdate(cards.get(cardId), versions),
    )
    .map((cardId) => [cardId, UNSEEN_UPDATE_MARKER] as const);
  if (markers.length > 0)
    await saveVersions({ ...versions, ...Object.fromEntries(markers) });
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
