import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { fetchTeams } from "@/api/teams";
import { type Team, teamSchema } from "@/lib/teams/teamSchema";
import { getApiClient, useSessionStore } from "@/stores/sessionStore";
import { syncNow } from "@/stores/syncStore";
import { readUserValue, writeUserValue } from "@/stores/userValues";

const STORED_TEAMS_NAME = "cache/teams";
const POLL_INTERVAL_MS = 10_000;

const serverTeamsQuery = queryOptions({
  queryKey: ["teams", "server"],
  async queryFn({ signal }): Promise<Team[]> {
    const teams = await fetchTeams(getApiClient());
    // An account switch aborts `signal`: the response must not reach the next account's storage.
    if (!signal.aborted) await writeUserValue(STORED_TEAMS_NAME, teams);
    return teams;
  },
});

const storedTeamsQuery = queryOptions({
  queryKey: ["teams", "stored"],
  queryFn: () => readUserValue(STORED_TEAMS_NAME, teamSchema.array()),
});

function subscribeToMemberships(listener: () => unknown): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    const isSameUser = state.user?.id === previousState.user?.id;
    if (isSameUser && state.memberships !== previousState.memberships)
      listener();
  });
}

interface TeamsResult {
  /** Undefined until the server or the device's storage has provided a list. */
  teams: Team[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface TeamsOptions {
  isEnabled?: boolean;
  /** Polls, because sync reports no changes to other members. */
  isLive?: boolean;
}

/** Returns the user's teams from the server, and the last stored list until it answers. */
export function useTeams({
  isEnabled = true,
  isLive = false,
}: TeamsOptions = {}): TeamsResult {
  const memberships = useSessionStore((state) => state.memberships);
  const { data: storedTeams } = useQuery({
    ...storedTeamsQuery,
    enabled: isEnabled,
  });
  const { data, error, refetch } = useQuery({
    ...serverTeamsQuery,
    enabled: isEnabled,
    refetchInterval: isLive && POLL_INTERVAL_MS,
  });

  useEffect(() => subscribeToMemberships(refetch), [refetch]);

  const currentStoredTeams = (storedTeams ?? []).filter((team) =>
    memberships.some(({ teamId }) => teamId === team.id),
  );
  const canUseStoredTeams =
    currentStoredTeams.length > 0 || memberships.length === 0;
  return {
    teams: data ?? (canUseStoredTeams ? currentStoredTeams : undefined),
    error,
    refetch,
  };
}

interface TeamCache {
  putTeam: (team: Team) => void;
  removeTeam: (teamId: string) => void;
}

/** Shows the result of a team request at once, then refetches the teams and syncs their cards. */
export function useTeamCache(): TeamCache {
  const queryClient = useQueryClient();

  function updateTeams(update: (teams: Team[]) => Team[]): void {
    queryClient.setQueryData(serverTeamsQuery.queryKey, (teams) =>
      update(
        teams ?? queryClient.getQueryData(storedTeamsQuery.queryKey) ?? [],
      ),
    );
    void queryClient.invalidateQueries(serverTeamsQuery);
    void syncNow();
  }

  return {
    putTeam: (team) =>
      updateTeams((teams) =>
        teams.some(({ id }) => id === team.id)
          ? teams.map((other) => (other.id === team.id ? team : other))
          : [...teams, team],
      ),
    removeTeam: (teamId) =>
      updateTeams((teams) => teams.filter(({ id }) => id !== teamId)),
  };
}
