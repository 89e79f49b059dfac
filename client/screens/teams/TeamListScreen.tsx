import type { ReactElement } from "react";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { ListGroup } from "@/components/ListGroup";
import { RequestErrorView } from "@/components/RequestErrorView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonList } from "@/components/SkeletonList";
import { TeamNotices } from "@/components/teams/TeamNotices";
import { TeamRow } from "@/components/teams/TeamRow";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useTeams } from "@/hooks/useTeams";
import type { RootScreenProps } from "@/navigation/types";

export function TeamListScreen({
  navigation,
}: RootScreenProps<"Teams">): ReactElement {
  const runPaidAction = usePaidAction();
  return (
    <Screen>
      <ScreenHeader title="Teams" />
      <ScreenScrollView tabIndex={0}>
        <TeamList />
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="plus"
          label="New team"
          onPress={() =>
            runPaidAction("teams", () => navigation.navigate("CreateTeam"))
          }
        />
        <Button
          variant="secondary"
          label="Join a team"
          onPress={() =>
            runPaidAction("teams", () => navigation.navigate("JoinTeam"))
          }
        />
      </BottomBar>
    </Screen>
  );
}

function TeamList(): ReactElement {
  const { teams, error, refetch } = useTeams({ isLive: true });
  if (!teams && error)
    return (
      <RequestErrorView
        title="Couldn’t load your teams"
        error={error}
        onRetry={refetch}
      />
    );
  if (!teams) return <SkeletonList label="Loading teams" />;
  if (teams.length === 0) {
    return (
      <EmptyView
        icon="users"
        title="No teams yet"
        message="In a team, everyone reads the same up-to-date card."
      />
    );
  }
  return (
    <>
      <TeamNotices refreshError={error} />
      <ListGroup>
        {teams.map((team) => (
          <TeamRow key={team.id} team={team} />
        ))}
      </ListGroup>
    </>
  );
}
