import { CARD_FIELD_LABELS, type CardField } from "@/lib/cards/cardLabels";

import { createAliasLookup } from "./aliasLookup";

export const ITEM_FIELDS = [
  "name",
  "quantity",
  "open",
  "hold",
  "prn",
  "kind",
  "size",
  "needle",
  "dose",
  "note",
  "libraryItemId",
  "labelSetId",
] as const;

/** The card fields beside the surgeon and the procedure. */
export const CARD_DETAIL_FIELDS = [
  "specialty",
  "surgeonTitle",
  "facilityName",
  "alertText",
  "gloveSize",
  "hand",
  "music",
  "positionNotes",
  "skinPreparation",
  "notes",
] as const satisfies CardField[];

/** What a column can be mapped to. `cardNumber` only tells cards apart, and is not stored. */
export type ImportField =
  (typeof ITEM_FIELDS)[number] | CardField | "cardNumber";

/** The non-empty cells of one row, by field. */
export type RowValues = Partial<Record<ImportField, string>>;

/** Shown in the mapping, and written as the headers of an export. */
export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  ...CARD_FIELD_LABELS,
  cardNumber: "Card number",
  surgeonTitle: "Surgeon title",
  notes: "Card notes",
  name: "Item",
  quantity: "Quantity",
  open: "Open",
  hold: "Hold",
  prn: "PRN",
  kind: "Kind",
  size: "Size",
  needle: "Needle",
  dose: "Dose",
  note: "Item note",
  libraryItemId: "Library ID",
  labelSetId: "Label ID",
};

/** Returns the field that a header names, whatever its case, spacing and punctuation. */
export const findFieldByHeader = createAliasLookup<ImportField>([
  [
    "cardNumber",
    "card number, card no, card id, pref card id, preference card id",
  ],
  [
    "surgeonName",
    "surgeon, surgeons, surgeon name, primary surgeon, doctor, dr, physician, physician name, provider, provider name, consultant",
  ],
  [
    "procedure",
    "procedure, procedures, procedure name, procedure description, proc name, operation, surgery, card name, preference card, preference card name",
  ],
  ["specialty", "specialty, speciality, service, service line"],
  ["surgeonTitle", "surgeon title"],
  ["facilityName", "facility, facility name, hospital, campus, surgical area"],
  ["alertText", "alert, alerts"],
  ["gloveSize", "gloves, glove, glove size"],
  ["hand", "hand, hand preference, dominant hand, handedness"],
  ["music", "music"],
  ["positionNotes", "position, patient position, position notes"],
  ["skinPreparation", "skin prep, prep, skin preparation"],
  ["notes", "card notes, general notes, special instructions"],
  [
    "name",
    "item description, item name, item desc, supply name, supply description, product name, product description, description, item, items, supply, supplies, product, instrument, instrument name, suture, medication, drug, name",
  ],
  [
    "quantity",
    "quantity, qty, total qty, total quantity, qty needed, quantity needed, count, amount",
  ],
  [
    "open",
    "open, open qty, qty open, open quantity, quantity open, to open, num needed open, num open",
  ],
  [
    "hold",
    "hold, hold qty, qty hold, hold quantity, quantity hold, on hold, have available, standby, open hold, open or hold",
  ],
  [
    "prn",
    "prn, prn qty, qty prn, prn quantity, num supplies prn, num prn, hold prn, prn hold, as needed",
  ],
  ["kind", "kind, category, type, item type, item category, section"],
  ["size", "size, suture size, item size"],
  ["needle", "needle, needle type"],
  ["dose", "dose, dosage"],
  [
    "note",
    "item note, item notes, note, notes, comment, comments, remarks, instructions",
  ],
  ["libraryItemId", "library id"],
  ["labelSetId", "label id"],
]);

export function isItemField(field: ImportField): boolean {
  return ITEM_FIELDS.some((itemField) => itemField === field);
}
