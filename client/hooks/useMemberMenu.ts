import { removeMember, updateMember } from "@/api/teams";
import { getMemberName } from "@/lib/teams/teamMembers";
import { TEAM_ROLE_LABELS } from "@/lib/teams/teamRoles";
import type { Team, TeamMember } from "@/lib/teams/teamSchema";
import {
  requestConfirmation,
  showMenu,
  showToast,
} from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";

import { usePaidAction } from "./usePaidAction";
import { useTeamCache } from "./useTeams";

const ASSIGNABLE_ROLES = [
  {
    role: "editor",
    icon: "pencil",
    description: "Edits team cards and shares their own",
  },
  {
    role: "viewer",
    icon: "eye",
    description: "Reads and duplicates team cards",
  },
] as const;

/** Returns a function that opens the owner's menu for a member of `team`. */
export function useMemberMenu(team: Team): (member: TeamMember) => void {
  const runPaidAction = usePaidAction();
  const { putTeam } = useTeamCache();

  function handleRoleChange(
    { userId }: TeamMember,
    role: "editor" | "viewer",
  ): Promise<void> {
    return runPaidAction("teams", async () =>
      putTeam(await updateMember(getApiClient(), team.id, userId, { role })),
    );
  }

  async function handleRemove(member: TeamMember): Promise<void> {
    if (!(await confirmRemoval(member))) return;
    await runPaidAction("teams", async () => {
      await removeMember(getApiClient(), team.id, member.userId);
      putTeam({
        ...team,
        members: team.members.filter(({ userId }) => userId !== member.userId),
      });
      showToast({ message: `${getMemberName(member)} was removed` });
    });
  }

  return (member) =>
    showMenu({
      title: getMemberName(member),
      actions: [
        ...ASSIGNABLE_ROLES.map(({ role, ...action }) => ({
          ...action,
          label: TEAM_ROLE_LABELS[role],
          isSelected: member.role === role,
          onPress: () => handleRoleChange(member, role),
        })),
        {
          label: "Remove from team",
          icon: "user-minus",
          isDestructive: true,
          onPress: () => handleRemove(member),
        },
      ],
    });
}

function confirmRemoval(member: TeamMember): Promise<boolean> {
  return requestConfirmation({
    title: "Remove this member?",
    message: `${getMemberName(member)} loses the team’s cards, and the cards they shared become private again. The invite code is replaced, so they can’t rejoin with it.`,
    confirmLabel: "Remove",
    isDestructive: true,
  });
}
