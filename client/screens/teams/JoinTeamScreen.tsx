import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { joinTeam } from "@/api/teams";
import { TeamForm } from "@/components/teams/TeamForm";
import { inviteCodeSchema } from "@/lib/teams/inviteCode";
import type { RootScreenProps } from "@/navigation/types";
import { getApiClient } from "@/stores/sessionStore";
import { textStyles } from "@/theme";

export function JoinTeamScreen({
  navigation,
}: RootScreenProps<"JoinTeam">): ReactElement {
  return (
    <TeamForm
      title="Join a team"
      description="Ask a member for the code. You join as a viewer, and your own cards stay private."
      submitLabel="Join team"
      field={{
        label: "Invite code",
        autoCapitalize: "characters",
        autoCorrect: false,
        hasDictation: false,
        style: styles.inviteCode,
      }}
      fieldSchema={inviteCodeSchema}
      sendRequest={(inviteCode) => joinTeam(getApiClient(), { inviteCode })}
      onSuccess={(team) =>
        navigation.replace("TeamDetail", { teamId: team.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  inviteCode: { ...textStyles.section, letterSpacing: 2 },
});
