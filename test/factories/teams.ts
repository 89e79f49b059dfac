import type { Membership } from "@/api/types";
import type { TeamRole } from "@/lib/teams/teamRoles";
import type { Team, TeamMember } from "@/lib/teams/teamSchema";

import { TEST_USER_ID } from "./cards";

export const TEST_TEAM_ID = "00000000-0000-4000-8000-0000000000a1";
export const TEAMMATE_ID = "00000000-0000-4000-8000-000000000002";

export function buildMembership(role: TeamRole): Membership {
  return { teamId: TEST_TEAM_ID, teamName: "Main OR team", role };
}

export function buildTeamMember(
  overrides: Partial<TeamMember> = {},
): TeamMember {
  return {
    userId: TEAMMATE_ID,
    displayName: "Priya Nair",
    userRole: "nurse",
    role: "viewer",
    ...overrides,
  };
}

/** Builds a team of two in which the test user has `role`. */
export function buildTeam(role: TeamRole, overrides: Partial<Team> = {}): Team {
  const isOwner = role === "owner";
  return {
    id: TEST_TEAM_ID,
    name: "Main OR team",
    ownerId: isOwner ? TEST_USER_ID : TEAMMATE_ID,
    inviteCode: "ACDE3479",
    members: [
      buildTeamMember({
        userId: TEST_USER_ID,
        displayName: "Sam Okafor",
        userRole: "tech",
        role,
      }),
      buildTeamMember({ role: isOwner ? "viewer" : "owner" }),
    ],
    ...overrides,
  };
}
