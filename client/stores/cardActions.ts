import isDeepEqual from "fast-deep-equal";

import {
  buildCardData,
  buildDuplicateContent,
  getCardContent,
  pickFields,
} from "@/lib/cards/cardContent";
import type { Card, CardContent, CardData } from "@/lib/cards/cardSchema";

import { type RecordWrite, useRecordStore, writeRecords } from "./recordStore";
import { getServices } from "./runtime";

type Undo = () => Promise<void>;

export function createCard(id: string, content: CardContent): Promise<void> {
  return writeRecords([{ type: "card", id, create: buildCardData(content) }]);
}

/** Resolves to the id of the new private card. */
export async function duplicateCard(card: Card): Promise<string> {
  const id = getServices().createId();
  await createCard(id, buildDuplicateContent(card));
  return id;
}

/** Applies `getChanges` to each card. The returned undo skips a card whose same fields changed again. */
export async function updateCards(
  cardIds: readonly string[],
  getChanges: (card: Card) => Partial<CardData>,
): Promise<Undo> {
  const undoWrites: RecordWrite[] = [];

  function updateCard(card: Card): Partial<CardData> {
    const changes = getChanges(card);
    const fields = Object.keys(changes) as (keyof CardData)[];
    undoWrites.push({
      type: "card",
      id: card.id,
      update: (current) =>
        isDeepEqual(pickFields(current, fields), changes)
          ? pickFields(card, fields)
          : {},
    });
    return changes;
  }

  await writeRecords(
    cardIds.map((id) => ({ type: "card", id, update: updateCard })),
  );
  return () => {
    const { cards } = useRecordStore.getState();
    return writeRecords(undoWrites.filter(({ id }) => cards.has(id)));
  };
}

export function setCardFields(
  id: string,
  fields: Partial<CardData>,
): Promise<void> {
  return writeRecords([{ type: "card", id, update: () => fields }]);
}

export function deleteCard(cardId: string): Promise<void> {
  return setCardFields(cardId, { deletedAt: new Date().toISOString() });
}

export function restoreCard(cardId: string): Promise<void> {
  return setCardFields(cardId, { deletedAt: null });
}

export function setVerifiedAt(
  cardId: string,
  verifiedAt: string | null,
): Promise<void> {
  return setCardFields(cardId, { verifiedAt });
}

/** Turns a conflicted copy into an ordinary card. */
export function detachConflictedCopy(copyId: string): Promise<void> {
  return setCardFields(copyId, { conflictOfId: null });
}

/** Gives the original the copy's content. The content that this replaces goes to Recently deleted. */
export async function adoptConflictedCopy(
  original: Card,
  copy: Card,
): Promise<void> {
  // The original is written first, so that a kill in between cannot lose the chosen content.
  await setCardFields(original.id, getCardContent(copy));
  await setCardFields(copy.id, {
    ...getCardContent(original),
    deletedAt: new Date().toISOString(),
  });
}
