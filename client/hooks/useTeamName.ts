import { useSessionStore } from "@/stores/sessionStore";

export function useTeamName(teamId: string | null): string | undefined {
  return useSessionStore(
    (state) =>
      state.memberships.find((membership) => membership.teamId === teamId)
        ?.teamName,
  );
}
