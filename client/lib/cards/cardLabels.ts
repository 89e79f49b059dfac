import type { CardContent, Hand, ItemKind } from "./cardSchema";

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
