import { LIMITS } from "@/lib/limits";

import type { CardContent, CardData, CardItem } from "./cardSchema";

export const EMPTY_CARD_CONTENT: CardContent = {
  procedure: "",
  specialty: null,
  surgeonName: null,
  surgeonTitle: null,
  facilityName: null,
  hand: null,
  gloveSize: null,
  music: null,
  alertText: null,
  positionNotes: null,
  skinPreparation: null,
  notes: "",
  items: [],
  steps: [],
};

const CONTENT_FIELDS = Object.keys(EMPTY_CARD_CONTENT) as (keyof CardContent)[];
const COPY_SUFFIX = " (copy)";

export function pickFields<Source, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Pick<Source, Field> {
  return Object.fromEntries(
    fields.map((field) => [field, source[field]]),
  ) as Pick<Source, Field>;
}

/** Returns `card` without its identity, sharing and sync fields. */
export function getCardContent(card: CardContent): CardContent {
  return pickFields(card, CONTENT_FIELDS);
}

/** Returns the data of a new private card. */
export function buildCardData(content: CardContent): CardData {
  return {
    ...getCardContent(content),
    conflictOfId: null,
    teamId: null,
    deletedAt: null,
    verifiedAt: null,
    updatedById: null,
    updatedByName: null,
  };
}

/** Returns the content of a duplicate. Its procedure ends in "(copy)" where that fits. */
export function buildDuplicateContent(card: CardContent): CardContent {
  const procedure = card.procedure + COPY_SUFFIX;
  return {
    ...getCardContent(card),
    procedure:
      procedure.length <= LIMITS.shortTextLength ? procedure : card.procedure,
  };
}

export function buildCustomItem(
  fields: Pick<CardItem, "id" | "kind" | "name">,
): CardItem {
  return {
    ...fields,
    libraryItemId: null,
    quantity: 1,
    holdQuantity: 0,
    dose: null,
    note: null,
    labelSetId: null,
  };
}
