import { randomUUID } from "node:crypto";

import type { Template } from "@/api/templates";
import { getCardContent } from "@/lib/cards/cardContent";
import type { CardContent } from "@/lib/cards/cardSchema";

import { buildCardContent } from "./cards";

export function buildTemplatePayload(
  overrides: Partial<CardContent> = {},
): Template["payload"] {
  const { specialty, surgeonName, surgeonTitle, facilityName, ...payload } =
    getCardContent(buildCardContent(overrides));
  return payload;
}

export function buildTemplate({
  title = "Laparoscopic appendectomy",
  payload = buildTemplatePayload({ procedure: title }),
  ...overrides
}: Partial<Template> = {}): Template {
  return {
    id: randomUUID(),
    title,
    specialty: "General",
    itemCount: payload.items.length,
    stepCount: payload.steps.length,
    downloads: 0,
    publishedAt: "2027-01-04T12:00:00.000Z",
    isMine: false,
    payload,
    ...overrides,
  };
}
