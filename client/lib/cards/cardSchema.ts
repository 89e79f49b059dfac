import { z } from "zod";

import { LIMITS } from "@/lib/limits";
import type { RecordEnvelope } from "@/lib/records";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/textSchemas";

/** In the order in which a card lists them. */
export const ITEM_KINDS = [
  "positioning",
  "equipment",
  "instrument",
  "drape",
  "supply",
  "suture",
  "implant",
  "medication",
  "dressing",
] as const;

export const HANDS = ["left", "right", "ambi"] as const;

export const ITEM_LIMIT_MESSAGE = `A card holds at most ${LIMITS.itemsPerCard} items.`;
export const STEP_LIMIT_MESSAGE = `A card holds at most ${LIMITS.stepsPerCard} steps.`;

const shortTextSchema = createOptionalTextSchema(LIMITS.shortTextLength);
const longTextSchema = createOptionalTextSchema(LIMITS.longTextLength);
const quantityMessage = `Use a quantity from 1 to ${LIMITS.itemQuantity}.`;

export const cardItemSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(ITEM_KINDS),
    libraryItemId: shortTextSchema,
    name: createRequiredTextSchema(LIMITS.itemNameLength, "Enter a name."),
    quantity: z
      .int(quantityMessage)
      .min(1, quantityMessage)
      .max(LIMITS.itemQuantity, quantityMessage),
    holdQuantity: z.int().min(0).max(LIMITS.itemQuantity, quantityMessage),
    dose: shortTextSchema,
    note: longTextSchema,
    labelSetId: shortTextSchema,
  })
  .refine((item) => item.holdQuantity <= item.quantity, {
    path: ["holdQuantity"],
    message: "Hold cannot be more than the quantity.",
  });

export const workflowStepSchema = z.object({
  id: z.uuid(),
  order: z.int().min(0).max(LIMITS.stepsPerCard),
  text: createRequiredTextSchema(LIMITS.longTextLength, "Describe this step."),
});

/** The fields that a user writes. */
export const cardContentSchema = z.object({
  procedure: createRequiredTextSchema(
    LIMITS.shortTextLength,
    "Enter the procedure.",
  ),
  specialty: shortTextSchema,
  // Null on a card downloaded from the public library.
  surgeonName: createOptionalTextSchema(LIMITS.surgeonNameLength),
  surgeonTitle: shortTextSchema,
  facilityName: shortTextSchema,
  hand: z.enum(HANDS).nullable(),
  gloveSize: shortTextSchema,
  music: shortTextSchema,
  alertText: longTextSchema,
  positionNotes: longTextSchema,
  skinPreparation: longTextSchema,
  notes: createTextSchema(LIMITS.notesLength),
  items: z.array(cardItemSchema).max(LIMITS.itemsPerCard, ITEM_LIMIT_MESSAGE),
  steps: z
    .array(workflowStepSchema)
    .max(LIMITS.stepsPerCard, STEP_LIMIT_MESSAGE),
});

export type ItemKind = (typeof ITEM_KINDS)[number];
export type Hand = (typeof HANDS)[number];
export type CardItem = z.infer<typeof cardItemSchema>;
export type WorkflowStep = z.infer<typeof workflowStepSchema>;
export type CardContent = z.infer<typeof cardContentSchema>;

export interface CardData extends CardContent {
  conflictOfId: string | null;
  teamId: string | null;
  deletedAt: string | null;
  verifiedAt: string | null;
  /** Set by the server. */
  updatedById: string | null;
  /** Set by the server. */
  updatedByName: string | null;
}

export type Card = RecordEnvelope & CardData;
