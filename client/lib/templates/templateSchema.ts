import { z } from "zod";

import type { CardContent } from "@/lib/cards/cardSchema";
import { LIMITS } from "@/lib/limits";
import { createRequiredTextSchema } from "@/lib/textSchemas";

const titleMessage = `Use ${LIMITS.minTemplateTitleLength} to ${LIMITS.maxTemplateTitleLength} characters.`;

export const templateTitleSchema = z
  .string()
  .trim()
  .min(LIMITS.minTemplateTitleLength, titleMessage)
  .max(LIMITS.maxTemplateTitleLength, titleMessage);

export const templateSpecialtySchema = createRequiredTextSchema(
  LIMITS.shortTextLength,
  "Choose a specialty, so that others can find it.",
);

export type TemplatePayload = Omit<
  CardContent,
  "specialty" | "surgeonName" | "surgeonTitle" | "facilityName"
>;

/** Everything of a template that is public. */
export interface TemplateContent {
  title: string;
  specialty: string;
  payload: TemplatePayload;
}
