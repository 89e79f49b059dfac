import { cardContentSchema } from "@/lib/cards/cardSchema";

const DEFAULT_SHEET_NAME_PATTERN =
  /^(sheet|table|tabelle|feuil|hoja|foglio|blad|data|export)\s*\d*$/i;
const SURGEON_FILE_NAME_PATTERN =
  /\bdr\.? (?!pref|cards?\b)[^\d(]+?(?= (pref|cards?\b|[-(\d])|\.\w+$)/i;

/** The user's answers for rows that name no surgeon or no procedure. */
export interface ImportDefaults {
  surgeonName: string;
  proceduresBySheetName: ReadonlyMap<string | null, string>;
}

/** Proposes the surgeon that a `sourceName` such as "Dr. Rivera preference cards.xlsx" names. */
export function createImportDefaults(sourceName: string): ImportDefaults {
  const match = SURGEON_FILE_NAME_PATTERN.exec(sourceName.replace(/_/g, " "));
  return { surgeonName: match?.[0] ?? "", proceduresBySheetName: new Map() };
}

/** Returns the user's answer for the sheet, or else its name unless that is like "Sheet1". */
export function getDefaultProcedure(
  sheetName: string | null,
  defaults: ImportDefaults,
): string {
  return (
    defaults.proceduresBySheetName.get(sheetName) ??
    (sheetName ?? "").replace(DEFAULT_SHEET_NAME_PATTERN, "")
  );
}

export function setDefaultProcedure(
  defaults: ImportDefaults,
  sheetName: string | null,
  procedure: string,
): ImportDefaults {
  const proceduresBySheetName = new Map(defaults.proceduresBySheetName).set(
    sheetName,
    procedure,
  );
  return { ...defaults, proceduresBySheetName };
}

/** Returns why `text` is not a valid answer for `field`. A blank answer is valid. */
export function findDefaultError(
  field: "surgeonName" | "procedure",
  text: string,
): string | undefined {
  if (text.trim() === "") return undefined;
  return cardContentSchema.shape[field].safeParse(text).error?.issues[0]
    ?.message;
}
