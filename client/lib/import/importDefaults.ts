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
