import {
  type ColumnSummary,
  formatColumnTitle,
} from "@/lib/import/columnSummaries";
import {
  CARD_DETAIL_FIELDS,
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@/lib/import/importFields";
import { showMenu } from "@/stores/overlayStore";

// The library and label ids appear only in Scrubset's own exports, where they are recognized.
const MENU_FIELDS: readonly ImportField[] = [
  "name",
  "quantity",
  "open",
  "hold",
  "prn",
  "note",
  "surgeonName",
  "procedure",
  "kind",
  "size",
  "needle",
  "dose",
  ...CARD_DETAIL_FIELDS,
  "cardNumber",
];

const FIELD_DESCRIPTIONS: Partial<Record<ImportField, string>> = {
  name: "The item’s name, or a step’s text",
  quantity: "Open and hold together",
  open: "How many to open",
  hold: "A count, or yes and no",
  prn: "Counted as hold",
  kind: "Suture, instrument, step and so on",
  size: "Added to the item’s name",
  needle: "Added to the item’s name",
  cardNumber: "Tells apart cards with the same name",
};

export function showFieldMenu(
  column: ColumnSummary,
  onSelect: (field: ImportField | null) => void,
): void {
  showMenu({
    title: `Import “${formatColumnTitle(column)}” as`,
    actions: [
      {
        label: "Don’t import",
        isSelected: column.field === null,
        onPress: () => onSelect(null),
      },
      ...MENU_FIELDS.map((field) => ({
        label: IMPORT_FIELD_LABELS[field],
        description: FIELD_DESCRIPTIONS[field],
        isSelected: column.field === field,
        onPress: () => onSelect(field),
      })),
    ],
  });
}
