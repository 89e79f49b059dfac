import type { CaseMember } from "@/lib/cases/caseSchema";
import { listTeammates } from "@/lib/teams/teamMembers";
import { useSessionStore } from "@/stores/sessionStore";

import { useTeams } from "./useTeams";

/** Returns the other members of the user's teams. Offline, it returns those that were last fetched. */
export function useTeammates(): CaseMember[] {
  const userId = useSessionStore((state) => state.user?.id);
  const hasTeam = useSessionStore((state) => state.memberships.length > 0);
  const { teams } = useTeams({ isEnabled: hasTeam });
  return hasTeam && teams ? listTeammates(teams, userId) : [];
}
