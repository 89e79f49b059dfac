import type { RowValues } from "./importFields";

const IDENTITY_FIELDS = [
  "surgeonName",
  "procedure",
  "cardNumber",
  "facilityName",
] as const;

type IdentityField = (typeof IDENTITY_FIELDS)[number];

/** Tracks which card the rows belong to. A blank cell repeats the one above, as a merged cell does. */
export class CardTracker {
  identity: Pick<RowValues, IdentityField> = {};
  /** Whether the sheet names the surgeon on every row of a card, so that a blank means none. */
  private isSurgeonRepeated = false;

  /** Updates `identity` with a row's `values`, and returns whether the row starts another card. */
  readRow(values: RowValues): boolean {
    const previous = this.identity;
    const hasChanged = (field: IdentityField) =>
      field in values && field in previous && values[field] !== previous[field];
    const isRenamed = hasChanged("surgeonName") || hasChanged("procedure");
    const isRenumbered = hasChanged("cardNumber");

    let inheritedFields: readonly IdentityField[] = IDENTITY_FIELDS;
    if (isRenumbered) {
      inheritedFields = [];
    } else if (isRenamed) {
      inheritedFields = this.isSurgeonRepeated
        ? ["procedure"]
        : ["procedure", "surgeonName"];
    } else if (values.surgeonName && previous.surgeonName) {
      this.isSurgeonRepeated = true;
    }
    this.identity = {
      ...pickValues(previous, inheritedFields),
      ...pickValues(values, IDENTITY_FIELDS),
    };
    return isRenamed || isRenumbered;
  }
}

function pickValues(
  values: RowValues,
  fields: readonly IdentityField[],
): RowValues {
  const pickedValues: RowValues = {};
  for (const field of fields) {
    if (values[field]) pickedValues[field] = values[field];
  }
  return pickedValues;
}
