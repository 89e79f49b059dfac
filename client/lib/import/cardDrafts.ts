import { toSurgeonKey } from "@/lib/cards/cardKeys";
import { type CardContent, cardContentSchema } from "@/lib/cards/cardSchema";
import { toLabelKey } from "@/lib/labelKey";
import { LIMITS } from "@/lib/limits";
import { getSearchWords } from "@/lib/searchText";

import { describeSchemaError, type RowLocation } from "./importProblems";

// The other fields, the items and the steps are validated row by row.
const cardHeadingSchema = cardContentSchema.pick({
  procedure: true,
  surgeonName: true,
});

/** A card whose rows are still being read. */
export interface CardDraft {
  content: CardContent;
  /** Its first row. */
  location: RowLocation;
  hasCardRow: boolean;
}

/** Returns a key that is equal for rows of one card, whatever their case, spacing and dots. */
export function getDraftKey(...parts: (string | undefined)[]): string {
  return toLabelKey(parts.join(" | ").replace(/[.'’]/g, " "));
}

/** Returns a key that is equal for "Dr. Ana Rivera" and "RIVERA, ANA" with the same procedure. */
export function getDuplicateKey({
  surgeonName,
  procedure,
}: CardContent): string {
  const nameWords = toSurgeonKey(surgeonName).split(" ");
  return `${nameWords.sort().join(" ")}/${getSearchWords(procedure).join(" ")}`;
}

/** Returns why the card cannot be imported, or null. A card is never cut to fit a limit. */
export function findDraftError({
  content,
  hasCardRow,
}: CardDraft): string | null {
  const { procedure, items, steps } = content;
  const { error } = cardHeadingSchema.safeParse(content);
  if (error) return describeSchemaError(error);
  if (items.length > LIMITS.itemsPerCard) {
    return `“${procedure}” has ${items.length} items, and a card holds at most ${LIMITS.itemsPerCard}.`;
  }
  if (steps.length > LIMITS.stepsPerCard) {
    return `“${procedure}” has ${steps.length} steps, and a card holds at most ${LIMITS.stepsPerCard}.`;
  }
  // Otherwise a footer in the Surgeon or Procedure column would become a card.
  const isEmpty = items.length === 0 && steps.length === 0;
  return isEmpty && !hasCardRow ? "It has no items." : null;
}

/** Identical rows suggest two versions of a card that no mapped column tells apart. */
export function findDraftWarning({
  content,
  hasCardRow,
}: CardDraft): string | null {
  if (hasCardRow) return null;
  const keys = new Set<string>();
  for (const { name, quantity, holdQuantity, dose, note } of content.items) {
    const key = [name, quantity, holdQuantity, dose, note].join("|");
    if (keys.has(key)) {
      return `The card that starts here lists “${name}” twice. If the file has two versions of it, import the column that tells them apart as Facility or Card number.`;
    }
    keys.add(key);
  }
  return null;
}
