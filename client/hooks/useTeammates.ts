import { listTeammates, type Teammate } from "@/lib/teams/teamMembers";
import { useSessionStore } from "@/stores/sessionStore";

import { useTeams } from "./useTeams";

/** Returns the other members of the user's teams. Offline, it returns those that were last fetched. */
export function useTeammates(): Teammate[] {
  const userId = useSessionStore((state) => state.user?.id);
  const hasTeam = useSessionStore((state) => state.memberships.length > 0);
  const { teams } = useTeams({ isEnabled: hasTeam });
  return hasTeam && teams ? listTeammates(teams, userId) : [];
}
