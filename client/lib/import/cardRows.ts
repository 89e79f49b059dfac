import {
  type CardContent,
  cardContentSchema,
  cardItemSchema,
  type Hand,
  type ItemKind,
  workflowStepSchema,
} from "@/lib/cards/cardSchema";

import { createAliasLookup } from "./aliasLookup";
import {
  CARD_DETAIL_FIELDS,
  IMPORT_FIELD_LABELS,
  type ImportField,
  ITEM_FIELDS,
  type RowValues,
} from "./importFields";
import { describeSchemaError, type ProblemReporter } from "./importProblems";
import { readItemCounts } from "./itemCounts";
import { inferItemKind, type RowKind } from "./rowKinds";

const findHand = createAliasLookup<Hand>([
  ["left", "left, l, lh, left handed, left hand"],
  ["right", "right, r, rh, right handed, right hand"],
  ["ambi", "ambidextrous, ambi, both, either"],
]);

interface RowContext {
  createId: () => string;
  reportProblem: ProblemReporter;
}

/** Adds the card fields of a row to `card`. Notes accumulate; of any other field, the first value wins. */
export function addCardDetails(
  card: CardContent,
  values: RowValues,
  reportProblem: ProblemReporter,
): void {
  for (const field of CARD_DETAIL_FIELDS) {
    const text = values[field];
    if (text === undefined || text === card[field]) continue;
    const label = IMPORT_FIELD_LABELS[field];
    const value = getDetailValue(card, field, text);
    const { error } = cardContentSchema.shape[field].safeParse(value);
    if (value === undefined) {
      reportProblem(
        "error",
        `${label} “${text}” isn’t left, right or ambidextrous.`,
      );
    } else if (error) {
      reportProblem("error", `${label}: ${describeSchemaError(error)}`);
    } else if (!card[field] || field === "notes") {
      Object.assign(card, { [field]: value });
    } else if (card[field].toLowerCase() !== value.toLowerCase()) {
      reportProblem(
        "error",
        `${label} “${text}” differs from an earlier row of this card.`,
      );
    }
  }
}

function getDetailValue(
  { notes }: CardContent,
  field: ImportField,
  text: string,
): string | undefined {
  if (field === "hand") return findHand(text)?.value;
  if (field !== "notes") return text;
  const isRepeated = `\n${notes}\n`.includes(`\n${text}\n`);
  return isRepeated ? notes : joinPresent([notes, text], "\n");
}

/** Adds the item or step of a row to `card`, if the row has one. */
export function addItemOrStep(
  card: CardContent,
  values: RowValues,
  kind: RowKind | undefined,
  context: RowContext,
): void {
  const { name } = values;
  if (name === undefined) {
    if (ITEM_FIELDS.some((field) => field !== "kind" && values[field])) {
      context.reportProblem("error", "The row has no item name.");
    }
    return;
  }
  if (kind === "step") {
    addStep(card, joinPresent([name, values.note], " – "), context);
  } else if (kind && kind !== "card") {
    addItem(card, values, kind, context);
  } else {
    const fullName = joinPresent([values.size, name], " ");
    addItem(card, values, inferItemKind(fullName, "dose" in values), context);
  }
}

function addStep(
  card: CardContent,
  text: string,
  { createId, reportProblem }: RowContext,
): void {
  const result = workflowStepSchema.safeParse({
    id: createId(),
    order: card.steps.length,
    text,
  });
  if (result.success) {
    card.steps.push(result.data);
  } else {
    reportProblem("error", `Step: ${describeSchemaError(result.error)}`);
  }
}

function addItem(
  card: CardContent,
  values: RowValues,
  kind: ItemKind,
  { createId, reportProblem }: RowContext,
): void {
  const { quantity, holdQuantity, problem } = readItemCounts(values);
  if (quantity === 0) {
    reportProblem(
      "error",
      `“${values.name}” has none to open and none on hold.`,
    );
    return;
  }
  const result = cardItemSchema.safeParse({
    id: createId(),
    kind,
    name: getItemName(values, kind),
    quantity,
    holdQuantity,
    dose: values.dose ?? null,
    note: joinPresent([values.note, problem?.sourceText], " – "),
    libraryItemId: values.libraryItemId ?? null,
    labelSetId: values.labelSetId ?? null,
  });
  if (!result.success) {
    reportProblem("error", describeSchemaError(result.error));
    return;
  }
  card.items.push(result.data);
  if (result.data.name.includes("\n")) {
    reportProblem(
      "warning",
      "The item’s cell has several lines, which are imported as one item. Give each item its own row.",
    );
  }
  if (problem) {
    reportProblem(
      "warning",
      `“${problem.sourceText}” ${problem.reason}. ${result.data.name} is imported as ×${quantity}, with that text in its note.`,
    );
  }
}

/** Follows the supply library: "3-0 Vicryl, SH" but "Trocar, 5 mm". */
function getItemName(
  { name, size, needle }: RowValues,
  kind: ItemKind,
): string {
  const parts =
    kind === "suture"
      ? [joinPresent([size, name], " "), needle]
      : [name, size, needle];
  return joinPresent(parts, ", ");
}

function joinPresent(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
