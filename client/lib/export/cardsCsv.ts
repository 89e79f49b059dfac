import { formatCardField, ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import type { CardContent, CardItem } from "@/lib/cards/cardSchema";
import type { Checkpoint } from "@/lib/checkpoint";
import {
  CARD_DETAIL_FIELDS,
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@/lib/import/importFields";
import { getSectionQuantity } from "@/lib/pick-lists/pickList";
import { type CsvRow, writeCsv } from "@/lib/spreadsheet/writeCsv";

const COLUMNS: readonly ImportField[] = [
  "cardNumber",
  "surgeonName",
  "procedure",
  "kind",
  "name",
  "open",
  "hold",
  "dose",
  "note",
  ...CARD_DETAIL_FIELDS,
  "libraryItemId",
  "labelSetId",
];

type ExportValues = Partial<Record<ImportField, CsvRow[number]>>;

/** Returns a row for each card, item and step, in a form that the import reads back. */
export function buildCardsCsv(
  cards: readonly CardContent[],
  checkpoint: Checkpoint,
): Promise<string> {
  const headers = COLUMNS.map((field) => IMPORT_FIELD_LABELS[field]);
  return writeCsv(
    { headers, entries: cards, getRows: getCardRows },
    checkpoint,
  );
}

function getCardRows(card: CardContent, index: number): CsvRow[] {
  const { surgeonName, procedure } = card;
  const cardKey: ExportValues = {
    cardNumber: index + 1,
    surgeonName,
    procedure,
  };
  const rows: ExportValues[] = [
    { ...card, kind: "Card", hand: formatCardField(card, "hand") },
    ...card.items.map(getItemValues),
    ...card.steps.map((step) => ({ kind: "Step", name: step.text })),
  ];
  return rows.map((values) =>
    COLUMNS.map((field) => cardKey[field] ?? values[field] ?? null),
  );
}

function getItemValues(item: CardItem): ExportValues {
  return {
    ...item,
    kind: ITEM_KIND_LABELS[item.kind].singular,
    open: getSectionQuantity(item, "open"),
    hold: item.holdQuantity,
  };
}
