import type { ReactElement } from "react";

import { renameTeam } from "@/api/teams";
import { TeamForm } from "@/components/teams/TeamForm";
import { teamNameSchema } from "@/lib/teams/teamSchema";
import type { RootScreenProps } from "@/navigation/types";
import { getApiClient } from "@/stores/sessionStore";

export function RenameTeamScreen({
  navigation,
  route,
}: RootScreenProps<"RenameTeam">): ReactElement {
  return (
    <TeamForm
      title="Rename team"
      description="Every member sees the new name on the team’s cards."
      submitLabel="Save name"
      field={{ label: "Team name" }}
      fieldSchema={teamNameSchema}
      initialValue={route.params.name}
      sendRequest={(name) =>
        renameTeam(getApiClient(), route.params.teamId, { name })
      }
      onSuccess={() => navigation.goBack()}
    />
  );
}
