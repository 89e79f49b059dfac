import type { CardContent } from "@/lib/cards/cardSchema";
import { LIMITS } from "@/lib/limits";
import { createRequiredTextSchema, createTextSchema } from "@/lib/textSchemas";

const titleMessage = `Use ${LIMITS.minTemplateTitleLength} to ${LIMITS.maxTemplateTitleLength} characters.`;

export const templateTitleSchema = createTextSchema(
  LIMITS.maxTemplateTitleLength,
  titleMessage,
).min(LIMITS.minTemplateTitleLength, titleMessage);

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
