import { z } from "zod";

import { createTextSchema } from "@/lib/textSchemas";

const OTHER_CATEGORY = "Something else";
// Leaves room for the category within the server's limit for a reason.
const MAX_DETAILS_LENGTH = 450;

export const REPORT_CATEGORIES = [
  "Patient information",
  "Names a person",
  "Unsafe or wrong",
  "Spam",
  OTHER_CATEGORY,
];

/** Validates the report form and produces the `reason` that operators read. */
export const reportSchema = z
  .object({
    category: z.string().min(1, "Choose what is wrong."),
    details: createTextSchema(MAX_DETAILS_LENGTH),
  })
  .refine(
    ({ category, details }) => category !== OTHER_CATEGORY || details !== "",
    {
      path: ["details"],
      message: "Describe the problem.",
    },
  )
  .transform(({ category, details }) => ({
    reason: details ? `${category}: ${details}` : category,
  }));
