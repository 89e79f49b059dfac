import type { ReactElement } from "react";

import { Avatar } from "@/components/account/Avatar";
import { ListRow } from "@/components/ListRow";
import { getJobTitle } from "@/lib/account/profile";
import { joinDetails } from "@/lib/joinDetails";
import { getMemberName } from "@/lib/teams/teamMembers";
import { TEAM_ROLE_LABELS } from "@/lib/teams/teamRoles";
import type { TeamMember } from "@/lib/teams/teamSchema";

interface MemberRowProps {
  member: TeamMember;
  isCurrentUser: boolean;
  onPress?: () => void;
}

export function MemberRow({
  member,
  isCurrentUser,
  onPress,
}: MemberRowProps): ReactElement {
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={isCurrentUser ? `${name} (you)` : name}
      subtitle={joinDetails(
        TEAM_ROLE_LABELS[member.role],
        getJobTitle(member.userRole),
      )}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
