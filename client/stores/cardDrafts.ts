import isDeepEqual from "fast-deep-equal";
import { z } from "zod";

import { EMPTY_CARD_CONTENT, getCardContent } from "@/lib/cards/cardContent";
import { mergeCardContent } from "@/lib/cards/cardMerge";
import type { CardContent } from "@/lib/cards/cardSchema";

import {
  cardEditBaseSchema,
  getCardEditBase,
  useRecordStore,
} from "./recordStore";

export const cardDraftSchema = z.object({
  /** Null for a new card. */
  base: cardEditBaseSchema.nullable(),
  // Unfinished input may break any of the card's rules, so it is not validated.
  values: z.custom<CardContent>((values) => values instanceof Object),
});

export type CardDraft = z.infer<typeof cardDraftSchema>;

export function getCardDraftName(cardId: string | undefined): string {
  return `drafts/card/${cardId ?? "new"}`;
}

function getInitialValues(base: CardDraft["base"]): CardContent {
  return base ? getCardContent(base.card) : EMPTY_CARD_CONTENT;
}

export function hasDraftChanges({ base, values }: CardDraft): boolean {
  return !isDeepEqual(values, getInitialValues(base));
}

/** Adds this device's later edits to `draft`. After anyone else's, it stays stale and will conflict. */
function rebaseDraft(draft: CardDraft): CardDraft {
  const { base, values } = draft;
  if (!base || !useRecordStore.getState().cards.has(base.card.id)) return draft;
  const currentBase = getCardEditBase(base.card.id);
  if (currentBase.receivedAt !== base.receivedAt) return draft;
  return {
    base: currentBase,
    values: mergeCardContent(base.card, values, currentBase.card),
  };
}

/** Resumes `storedDraft` if it has changes. Otherwise returns a fresh draft, or null if the card is gone. */
export function startCardDraft(
  cardId: string | undefined,
  storedDraft: CardDraft | null,
): CardDraft | null {
  if (storedDraft && hasDraftChanges(storedDraft))
    return rebaseDraft(storedDraft);
  if (cardId !== undefined && !useRecordStore.getState().cards.has(cardId))
    return null;
  const base = cardId === undefined ? null : getCardEditBase(cardId);
  return { base, values: getInitialValues(base) };
}
