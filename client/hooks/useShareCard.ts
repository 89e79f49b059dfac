import { useNavigation } from "@react-navigation/native";

import type { Membership } from "@/api/types";
import { canContribute } from "@/lib/teams/teamRoles";
import { type MenuAction, showMenu, showToast } from "@/stores/overlayStore";
import { useSessionStore } from "@/stores/sessionStore";
import { shareCard } from "@/stores/sharingActions";

import { usePaidAction } from "./usePaidAction";

/** Returns a function that asks which team gets a card, after an upgrade if one is needed. */
export function useShareCard(): (cardId: string) => Promise<void> {
  const navigation = useNavigation();
  const runPaidAction = usePaidAction();
  return (cardId) =>
    runPaidAction("share-card", () =>
      promptForTeam(cardId, () =>
        navigation.navigate("CreateTeam", { cardIdToShare: cardId }),
      ),
    );
}

function promptForTeam(cardId: string, onCreateTeam: () => void): void {
  const { memberships } = useSessionStore.getState();
  if (memberships.length === 0) {
    onCreateTeam();
    return;
  }
  showMenu({
    title: "Choose a team",
    actions: [
      ...memberships.map((membership) => buildTeamAction(cardId, membership)),
      {
        label: "New team",
        description: "Create a team and share this card with it",
        icon: "plus",
        onPress: onCreateTeam,
      },
    ],
  });
}

function buildTeamAction(
  cardId: string,
  { teamId, teamName, role }: Membership,
): MenuAction {
  if (canContribute(role)) {
    return {
      label: teamName,
      icon: "users",
      onPress: () => shareCard(cardId, teamId, teamName),
    };
  }
  return {
    label: teamName,
    description: "Viewers can’t share cards",
    icon: "users",
    onPress: () =>
      showToast({ message: "Ask the team’s owner to make you an editor." }),
  };
}
