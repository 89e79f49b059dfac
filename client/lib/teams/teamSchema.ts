import { z } from "zod";

import { USER_ROLES } from "../account/profile";
import { LIMITS } from "../limits";
import { createRequiredTextSchema } from "../textSchemas";

const teamMemberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  userRole: z.enum(USER_ROLES),
  role: z.enum(["owner", "editor", "viewer"]),
});

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  inviteCode: z.string(),
  members: z.array(teamMemberSchema),
});

export type Team = z.infer<typeof teamSchema>;
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamNameSchema = createRequiredTextSchema(
  LIMITS.shortTextLength,
  "Enter a team name.",
);

export const memberNameSchema = createRequiredTextSchema(
  LIMITS.shortTextLength,
  "Enter your name, so your team knows who you are.",
);
