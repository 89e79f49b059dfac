import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type TemplateSummary = Schemas["TemplateSummary"];
export type Template = Schemas["TemplateResponse"];
export type TemplateQuery = Partial<Schemas["TemplateQuery"]>;
export type TemplatePage = Schemas["TemplateListResponse"];
type CardRecord = Schemas["CardRecord"];

export async function fetchTemplatePage(
  http: AxiosInstance,
  params: TemplateQuery,
  signal: AbortSignal,
): Promise<TemplatePage> {
  const { data } = await http.get<TemplatePage>("/templates", {
    params,
    signal,
  });
  return data;
}

export async function fetchTemplate(
  http: AxiosInstance,
  templateId: string,
): Promise<Template> {
  const { data } = await http.get<Template>(`/templates/${templateId}`);
  return data;
}

export async function publishTemplate(
  http: AxiosInstance,
  request: Schemas["PublishTemplateRequest"],
): Promise<Template> {
  const { data } = await http.post<Template>("/templates", request);
  return data;
}

export async function withdrawTemplate(
  http: AxiosInstance,
  templateId: string,
): Promise<void> {
  await http.delete(`/templates/${templateId}`);
}

/** Creates the private card `cardId`. Repeating `cardId` returns the same card. */
export async function downloadTemplate(
  http: AxiosInstance,
  templateId: string,
  cardId: string,
): Promise<CardRecord> {
  const { data } = await http.post<CardRecord>(
    `/templates/${templateId}/download`,
    { cardId },
  );
  return data;
}

export async function reportTemplate(
  http: AxiosInstance,
  templateId: string,
  reason: string,
): Promise<void> {
  await http.post(`/templates/${templateId}/reports`, { reason });
}
