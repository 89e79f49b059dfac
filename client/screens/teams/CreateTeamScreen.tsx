import { type ReactElement, useState } from "react";

import { createTeam } from "@/api/teams";
import { TeamForm } from "@/components/teams/TeamForm";
import { useServices } from "@/hooks/useServices";
import { type Team, teamNameSchema } from "@/lib/teams/teamSchema";
import type { RootScreenProps } from "@/navigation/types";
import { runAndReportError } from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";
import { shareCard } from "@/stores/sharingActions";

export function CreateTeamScreen({
  navigation,
  route,
}: RootScreenProps<"CreateTeam">): ReactElement {
  // One id for every attempt, so that a retry after a lost response creates no second team.
  const [teamId] = useState(useServices().createId);
  const cardId = route.params?.cardIdToShare;
  const privacyNote = cardId
    ? "The team gets this card, and your others stay private."
    : "Your cards stay private until you share them.";

  function handleSuccess(team: Team): void {
    navigation.replace("TeamDetail", { teamId });
    if (cardId) runAndReportError(() => shareCard(cardId, teamId, team.name));
  }

  return (
    <TeamForm
      title="New team"
      description={`You’ll get a code to invite people with. ${privacyNote}`}
      submitLabel="Create team"
      field={{ label: "Team name", placeholder: "Main OR team" }}
      fieldSchema={teamNameSchema}
      sendRequest={(name) => createTeam(getApiClient(), { id: teamId, name })}
      onSuccess={handleSuccess}
    />
  );
}
