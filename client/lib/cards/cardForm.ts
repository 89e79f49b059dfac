import { z } from "zod";

import { LIMITS } from "@/lib/limits";
import { createTextSchema } from "@/lib/textSchemas";

import {
  cardContentSchema,
  type CardItem,
  STEP_LIMIT_MESSAGE,
  workflowStepSchema,
} from "./cardSchema";

/** The editor's rules: a surgeon is required, and steps left blank are dropped. */
export const cardFormSchema = cardContentSchema.extend({
  surgeonName: cardContentSchema.shape.surgeonName.refine(
    Boolean,
    "Enter the surgeon.",
  ),
  steps: z
    .array(
      workflowStepSchema.extend({
        text: createTextSchema(LIMITS.longTextLength),
      }),
    )
    .max(LIMITS.stepsPerCard, STEP_LIMIT_MESSAGE)
    .transform((steps) =>
      steps
        .filter((step) => step.text !== "")
        .map((step, order) => ({ ...step, order })),
    ),
});

/** Replaces the item with `item`'s id, or appends `item`. */
export function upsertItem(
  items: readonly CardItem[],
  item: CardItem,
): CardItem[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((other) => (other.id === item.id ? item : other));
}

/** Drops the library and label links of an item whose name is no longer `linkedName`. */
export function unlinkRenamedItem(
  item: CardItem,
  linkedName: string,
): CardItem {
  if (item.name === linkedName) return item;
  return { ...item, libraryItemId: null, labelSetId: null };
}
