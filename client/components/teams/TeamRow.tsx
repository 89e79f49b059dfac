import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import { TEAM_ROLE_LABELS } from "@/lib/teams/teamRoles";
import type { Team } from "@/lib/teams/teamSchema";
import { useSessionStore } from "@/stores/sessionStore";

export function TeamRow({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const userId = useSessionStore((state) => state.user?.id);
  const role = team.members.find((member) => member.userId === userId)?.role;
  return (
    <ListRow
      leading={<IconTile icon="users" />}
      title={team.name}
      subtitle={joinDetails(
        role && TEAM_ROLE_LABELS[role],
        formatCount(team.members.length, "member"),
      )}
      hasChevron
      onPress={() => navigation.navigate("TeamDetail", { teamId: team.id })}
    />
  );
}
