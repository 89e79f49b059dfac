import { z } from "zod";

import { LIMITS } from "../limits";
import { createTextSchema } from "../textSchemas";

export const USER_ROLES = ["surgeon", "nurse", "tech", "other"] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const USER_ROLE_LABELS: Record<UserRole, string> = {
  surgeon: "Surgeon",
  nurse: "Scrub nurse",
  tech: "Scrub technician",
  other: "Other",
};

export const profileSchema = z.object({
  displayName: createTextSchema(LIMITS.shortTextLength),
  role: z.enum(USER_ROLES),
});

/** Returns the text shown beside a name, which is empty for "other". */
export function getJobTitle(role: UserRole): string {
  return role === "other" ? "" : USER_ROLE_LABELS[role];
}

/** Returns the first letters of the first and the last word: "SL" for "Sam J. Lee". */
export function getInitials(name: string): string {
  const [first = "", ...others] = name
    .split(/\s+/)
    .flatMap((word) => [...word].slice(0, 1));
  return (first + (others.at(-1) ?? "")).toUpperCase();
}
