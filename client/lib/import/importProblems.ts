import type { z } from "zod";

import { joinDetails } from "@/lib/joinDetails";

import { IMPORT_FIELD_LABELS } from "./importFields";

export interface RowLocation {
  sheetName: string | null;
  /** Null if the whole sheet is meant. */
  rowNumber: number | null;
}

export interface ImportProblem extends RowLocation {
  /** An error leaves something out of the import. A warning does not. */
  severity: "error" | "warning";
  message: string;
}

export type ProblemReporter = (
  severity: ImportProblem["severity"],
  message: string,
) => void;

/** Returns "Row 7 · Lap chole". */
export function formatRowLocation({
  sheetName,
  rowNumber,
}: RowLocation): string {
  return joinDetails(rowNumber !== null && `Row ${rowNumber}`, sheetName);
}

/** Returns the first issue of `error`, after the label of its field if that has one. */
export function describeSchemaError(error: z.ZodError): string {
  const [issue] = error.issues;
  const labels: Partial<Record<PropertyKey, string>> = IMPORT_FIELD_LABELS;
  return [labels[issue?.path[0] ?? ""], issue?.message]
    .filter(Boolean)
    .join(": ");
}
