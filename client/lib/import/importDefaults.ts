import { cardContentSchema } from "@/lib/cards/cardSchema";

const DEFAULT_SHEET_NAME_PATTERN =
  /^(sheet|table|tabelle|feuil|hoja|foglio|blad|data|export)\s*\d*$/i;

/** The user's answers for rows that name no surgeon or no procedure. */
export interface ImportDefaults {
  surgeonName: string;
  proceduresBySheetName: ReadonlyMap<string | null, string>;
}

export const INITIAL_IMPORT_DEFAULTS: ImportDefaults = {
  surgeonName: "",
  proceduresBySheetName: new Map(),
};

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
