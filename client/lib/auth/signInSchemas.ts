import { z } from "zod";

export const CODE_LENGTH = 8;

const emailMessage = "Enter an email address, like you@example.org.";

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email(emailMessage)),
});

const FULL_CODE_PATTERN = /\b\d{4}[\s-]?\d{4}\b/;

/** Returns the code's digits from typed or pasted `text`, which may be a whole sentence. */
export function extractCode(text: string): string {
  const code = FULL_CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
