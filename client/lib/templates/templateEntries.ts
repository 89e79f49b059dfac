import type { z } from "zod";

import { formatHold, groupItemsByKind } from "@/lib/cards/cardItems";
import {
  CARD_FIELD_LABELS,
  type CardField,
  HAND_LABELS,
  ITEM_KIND_LABELS,
} from "@/lib/cards/cardLabels";
import {
  type CardContent,
  cardContentSchema,
  type CardItem,
  cardItemSchema,
  type WorkflowStep,
  workflowStepSchema,
} from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { COMMON_SPECIALTIES } from "@/lib/specialties";

import { templateSpecialtySchema, templateTitleSchema } from "./templateSchema";

/** One piece of free text that publishing makes public. */
export interface EntryText {
  /** Unique within its entry. */
  name: string;
  label: string;
  value: string;
  schema: z.ZodType<string | null, string | null>;
}

/** One row of the publish preview: a card field, an item or a step. */
export interface TemplateEntry<Text extends EntryText = EntryText> {
  /** The field's name, or the id of the item or step. */
  key: string;
  type: "field" | "item" | "step";
  section: string;
  label: string;
  texts: Text[];
  /** What the entry publishes besides its texts. */
  detail?: string;
  isRequired?: boolean;
  /** One-tap values for the entry's text. */
  suggestions?: readonly string[];
}

export const NOTES_ENTRY_KEY = "notes";

/** Lists everything of `card` that can be published. The surgeon and the facility cannot. */
export function listTemplateEntries(card: CardContent): TemplateEntry[] {
  const itemsInKindOrder = groupItemsByKind(card.items).flatMap(
    ({ items }) => items,
  );
  return [
    buildListingEntry("title", {
      label: "Title",
      value: card.procedure,
      schema: templateTitleSchema,
    }),
    {
      ...buildListingEntry("specialty", {
        label: CARD_FIELD_LABELS.specialty,
        value: card.specialty ?? "",
        schema: templateSpecialtySchema,
      }),
      suggestions: COMMON_SPECIALTIES,
    },
    ...listFieldEntries(card, "Details", [
      "procedure",
      "alertText",
      "gloveSize",
    ]),
    ...listHandEntries(card),
    ...listFieldEntries(card, "Details", [
      "music",
      "positionNotes",
      "skinPreparation",
      NOTES_ENTRY_KEY,
    ]),
    ...itemsInKindOrder.map(buildItemEntry),
    ...card.steps.map(buildStepEntry),
  ];
}

function buildListingEntry(
  key: string,
  text: Omit<EntryText, "name">,
): TemplateEntry {
  return {
    key,
    type: "field",
    section: "Listing",
    label: text.label,
    texts: [{ name: "text", ...text }],
    isRequired: true,
  };
}

function listFieldEntries(
  card: CardContent,
  section: string,
  fields: CardField[],
): TemplateEntry[] {
  return fields.flatMap((field) => {
    const value = card[field];
    if (!value) return [];
    const label = CARD_FIELD_LABELS[field];
    const texts = [
      { name: "text", label, value, schema: cardContentSchema.shape[field] },
    ];
    return {
      key: field,
      type: "field",
      section,
      label,
      texts,
      isRequired: field === "procedure",
    };
  });
}

function listHandEntries({ hand }: CardContent): TemplateEntry[] {
  if (!hand) return [];
  return [
    {
      key: "hand",
      type: "field",
      section: "Details",
      label: CARD_FIELD_LABELS.hand,
      texts: [],
      detail: HAND_LABELS[hand],
    },
  ];
}

function buildItemEntry(item: CardItem): TemplateEntry {
  const { shape } = cardItemSchema;
  const texts = [
    { name: "name", label: "Name", value: item.name, schema: shape.name },
    { name: "dose", label: "Dose", value: item.dose ?? "", schema: shape.dose },
    { name: "note", label: "Note", value: item.note ?? "", schema: shape.note },
  ];
  return {
    key: item.id,
    type: "item",
    section: ITEM_KIND_LABELS[item.kind].plural,
    label: ITEM_KIND_LABELS[item.kind].singular,
    texts: texts.filter(({ value }) => value !== ""),
    detail: joinDetails(`×${item.quantity}`, formatHold(item)),
  };
}

function buildStepEntry(step: WorkflowStep, index: number): TemplateEntry {
  const schema = workflowStepSchema.shape.text;
  return {
    key: step.id,
    type: "step",
    section: "Steps",
    label: `Step ${index + 1}`,
    texts: [{ name: "text", label: "Step", value: step.text, schema }],
  };
}
