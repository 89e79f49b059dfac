import type { ReactElement } from "react";

import { EmptyView } from "@/components/EmptyView";
import { GoBackButton } from "@/components/GoBackButton";
import { RequestErrorView } from "@/components/RequestErrorView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonList } from "@/components/SkeletonList";
import { TeamDetail } from "@/components/teams/TeamDetail";
import { useTeams } from "@/hooks/useTeams";
import type { RootScreenProps } from "@/navigation/types";
import { useSessionStore } from "@/stores/sessionStore";

export function TeamDetailScreen({
  route,
}: RootScreenProps<"TeamDetail">): ReactElement {
  const userId = useSessionStore((state) => state.user?.id);
  const { teams, error, refetch } = useTeams({ isLive: true });
  const team = teams?.find(({ id }) => id === route.params.teamId);

  if (team && userId) {
    return (
      <Screen>
        <TeamDetail team={team} userId={userId} refreshError={error} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Team" />
      <ScreenScrollView>
        {!teams && !error && <SkeletonList label="Loading team" />}
        {!teams && error && (
          <RequestErrorView
            title="Couldn’t load this team"
            error={error}
            onRetry={refetch}
          />
        )}
        {teams && (
          <EmptyView
            icon="users"
            title="You’re no longer in this team"
            message="Any cards you shared with it are private again."
          >
            <GoBackButton />
          </EmptyView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
