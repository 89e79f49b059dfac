import { z } from "zod";

import { LIMITS } from "@/lib/limits";
import { createTextSchema } from "@/lib/textSchemas";

export const CODE_LENGTH = 8;

const emailMessage = "Enter an email address, like you@example.org.";

export const emailFormSchema = z.object({
  email: createTextSchema(LIMITS.emailLength)
    .toLowerCase()
    .pipe(z.email(emailMessage)),
});

const FULL_CODE_PATTERN = /\b\d{4}[\s-]?\d{4}\b/;

/**
 * Returns the code's digits from typed or pasted `text`, which may be a whole sentence.
 * A full code that was pasted after `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode = ""): string {
  const appendedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const match =
    FULL_CODE_PATTERN.exec(appendedText) ?? FULL_CODE_PATTERN.exec(text);
  const code = match?.[0] ?? text;
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
