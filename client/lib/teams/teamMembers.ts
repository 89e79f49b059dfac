import { getJobTitle } from "../account/profile";
import type { Team, TeamMember } from "./teamSchema";

export interface Teammate {
  userId: string;
  name: string;
  /** A job title such as "Scrub nurse", or "". */
  role: string;
  teamName: string;
}

export function getMemberName(member: TeamMember): string {
  return member.displayName || "Unnamed member";
}

/** Returns the named members of `teams` other than `userId`, once each and sorted by name. */
export function listTeammates(
  teams: readonly Team[],
  userId: string | undefined,
): Teammate[] {
  const teammatesById = new Map<string, Teammate>();
  for (const team of teams) {
    for (const member of team.members) {
      if (member.userId === userId || member.displayName === "") continue;
      teammatesById.set(member.userId, {
        userId: member.userId,
        name: member.displayName,
        role: getJobTitle(member.userRole),
        teamName: team.name,
      });
    }
  }
  const collator = new Intl.Collator();
  return [...teammatesById.values()].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}
