import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ListGroupCell } from "@/components/ListGroup";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionTitle } from "@/components/SectionTitle";
import { VirtualList } from "@/components/VirtualList";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useMemberMenu } from "@/hooks/useMemberMenu";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { useTeamMenuActions } from "@/hooks/useTeamMenuActions";
import { formatCount } from "@/lib/formatCount";
import type { Team } from "@/lib/teams/teamSchema";
import { showMenu } from "@/stores/overlayStore";
import { spacing } from "@/theme";

import { InviteCodePanel } from "./InviteCodePanel";
import { MemberRow } from "./MemberRow";
import { TeamNotices } from "./TeamNotices";

interface TeamOverviewProps {
  team: Team;
  refreshError: Error | null;
}

export function TeamDetail({
  team,
  userId,
  refreshError,
}: TeamOverviewProps & { userId: string }): ReactElement {
  const paddingBottom = useBottomPadding();
  const actions = useTeamMenuActions(team, userId);
  const showMemberMenu = useMemberMenu(team);
  const isOwner = team.ownerId === userId;
  return (
    <>
      <ScreenHeader
        trailing={
          <IconButton
            icon="ellipsis"
            label="Team actions"
            onPress={() => showMenu({ title: "Team actions", actions })}
          />
        }
      />
      <VirtualList
        data={team.members}
        keyExtractor={(member) => member.userId}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListHeaderComponent={
          <TeamOverview team={team} refreshError={refreshError} />
        }
        renderItem={({ item: member, index }) => (
          <ListGroupCell
            isFirst={index === 0}
            isLast={index === team.members.length - 1}
          >
            <MemberRow
              member={member}
              isCurrentUser={member.userId === userId}
              onPress={
                isOwner && member.role !== "owner"
                  ? () => showMemberMenu(member)
                  : undefined
              }
            />
          </ListGroupCell>
        )}
      />
    </>
  );
}

function TeamOverview({ team, refreshError }: TeamOverviewProps): ReactElement {
  const cards = useScreenRecords((state) => state.cards);
  const cardCount = [...cards.values()].filter(
    (card) => card.teamId === team.id && card.deletedAt === null,
  ).length;
  return (
    <View style={styles.overview}>
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {team.name}
        </AppText>
        <AppText color="textMuted">
          {cardCount === 0
            ? "No cards yet. The owner or an editor adds one with “Share to team” in a card’s menu."
            : formatCount(cardCount, "shared card")}
        </AppText>
      </View>
      <TeamNotices refreshError={refreshError} />
      <InviteCodePanel team={team} />
      <SectionTitle
        title="Members"
        detail={formatCount(team.members.length, "person", "people")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  title: { gap: spacing.xs },
});
