import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type MedicationLabel = Schemas["Label"];

export async function fetchLabels(
  http: AxiosInstance,
  query: string,
  signal: AbortSignal,
): Promise<MedicationLabel[]> {
  const response = await http.get<Schemas["LabelListResponse"]>("/labels", {
    params: { q: query },
    signal,
  });
  return response.data.labels;
}
