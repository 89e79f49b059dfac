import { useNavigation } from "@react-navigation/native";

import { dissolveTeam, removeMember, replaceInviteCode } from "@/api/teams";
import type { Team } from "@/lib/teams/teamSchema";
import {
  type MenuAction,
  requestConfirmation,
  showToast,
} from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";

import { usePaidAction } from "./usePaidAction";
import { useTeamCache } from "./useTeams";

/** Returns what `userId` may do to `team` as a whole. */
export function useTeamMenuActions(team: Team, userId: string): MenuAction[] {
  const navigation = useNavigation();
  const runPaidAction = usePaidAction();
  const { putTeam, removeTeam } = useTeamCache();

  function closeTeam(message: string): void {
    if (navigation.isFocused()) navigation.goBack();
    removeTeam(team.id);
    showToast({ message });
  }

  async function handleLeave(): Promise<void> {
    if (!(await confirmLeave(team))) return;
    await removeMember(getApiClient(), team.id, userId);
    closeTeam(`You left ${team.name}`);
  }

  async function handleDissolve(): Promise<void> {
    if (!(await confirmDissolve(team))) return;
    await dissolveTeam(getApiClient(), team.id);
    closeTeam("Team dissolved");
  }

  async function handleReplaceCode(): Promise<void> {
    if (!(await confirmCodeReplacement())) return;
    await runPaidAction("teams", async () => {
      putTeam(await replaceInviteCode(getApiClient(), team.id));
      showToast({ message: "Invite code replaced" });
    });
  }

  function handleRename(): Promise<void> {
    return runPaidAction("teams", () =>
      navigation.navigate("RenameTeam", { teamId: team.id, name: team.name }),
    );
  }

  if (team.ownerId !== userId) {
    return [
      {
        label: "Leave team",
        icon: "log-out",
        isDestructive: true,
        onPress: handleLeave,
      },
    ];
  }
  return [
    { label: "Rename team", icon: "pencil", onPress: handleRename },
    {
      label: "Replace invite code",
      icon: "key-round",
      onPress: handleReplaceCode,
    },
    {
      label: "Dissolve team",
      icon: "trash",
      isDestructive: true,
      onPress: handleDissolve,
    },
  ];
}

function confirmLeave(team: Team): Promise<boolean> {
  return requestConfirmation({
    title: "Leave this team?",
    message: `The cards of ${team.name} leave this phone. Cards that you shared become private again.`,
    confirmLabel: "Leave",
    isDestructive: true,
  });
}

function confirmDissolve(team: Team): Promise<boolean> {
  return requestConfirmation({
    title: "Dissolve this team?",
    message: `${team.name} ends for everyone. No card is deleted: each goes back to the person who shared it.`,
    confirmLabel: "Dissolve",
    isDestructive: true,
  });
}

function confirmCodeReplacement(): Promise<boolean> {
  return requestConfirmation({
    title: "Replace the invite code?",
    message:
      "The current code stops working. Everyone who has joined stays in the team.",
    confirmLabel: "Replace code",
  });
}
