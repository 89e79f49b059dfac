import { formatAge } from "@/lib/formatAge";

import type { Card, CardContent, Hand, ItemKind } from "./cardSchema";

export const ITEM_KIND_LABELS: Record<
  ItemKind,
  { singular: string; plural: string }
> = {
  positioning: { singular: "Positioning", plural: "Positioning" },
  equipment: { singular: "Equipment", plural: "Equipment" },
  instrument: { singular: "Instrument", plural: "Instruments" },
  drape: { singular: "Drape", plural: "Drapes" },
  supply: { singular: "Supply", plural: "Supplies" },
  suture: { singular: "Suture", plural: "Sutures" },
  implant: { singular: "Implant", plural: "Implants" },
  medication: { singular: "Medication", plural: "Medications" },
  dressing: { singular: "Dressing", plural: "Dressings" },
};

export const HAND_LABELS: Record<Hand, string> = {
  left: "Left",
  right: "Right",
  ambi: "Ambidextrous",
};

export type CardField = Exclude<keyof CardContent, "items" | "steps">;

export const CARD_FIELD_LABELS: Record<CardField, string> = {
  procedure: "Procedure",
  specialty: "Specialty",
  surgeonName: "Surgeon",
  surgeonTitle: "Title",
  facilityName: "Facility",
  alertText: "Alert",
  gloveSize: "Gloves",
  hand: "Hand",
  music: "Music",
  positionNotes: "Position",
  skinPreparation: "Skin prep",
  notes: "Notes",
};

export const NO_SURGEON_LABEL = "No surgeon yet";
export const NO_DOSE_LABEL = "No dose";

/** Returns the field as the user reads it, or null when it is empty. */
export function formatCardField(
  card: Partial<CardContent>,
  field: CardField,
): string | null {
  if (field === "hand") return card.hand ? HAND_LABELS[card.hand] : null;
  const text = card[field] ?? "";
  return text === "" ? null : text;
}

export interface LabelledValue {
  label: string;
  value: string;
}

/** Returns the label and text of each of `fields` that is not empty. */
export function listFilledFields(
  card: Partial<CardContent>,
  fields: readonly CardField[],
): LabelledValue[] {
  return fields.flatMap((field) => {
    const value = formatCardField(card, field);
    return value === null ? [] : [{ label: CARD_FIELD_LABELS[field], value }];
  });
}

/** Returns "Dr. Rivera, Attending". */
export function formatSurgeon({
  surgeonName,
  surgeonTitle,
}: CardContent): string {
  return [surgeonName ?? NO_SURGEON_LABEL, surgeonTitle]
    .filter(Boolean)
    .join(", ");
}

/** Returns "updated 3 days ago", and on a team card also "by Sam Lee". */
export function formatLastUpdate(card: Card, now: Date): string {
  const author =
    card.teamId && card.updatedByName ? ` by ${card.updatedByName}` : "";
  return `updated ${formatAge(card.updatedAt, now)}${author}`;
}
