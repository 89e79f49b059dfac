import { getJobTitle } from "../account/profile";
import type { CaseMember } from "../cases/caseSchema";
import type { Team, TeamMember } from "./teamSchema";

export function getMemberName(member: TeamMember): string {
  return member.displayName || "Unnamed member";
}

/** Returns the named members of `teams` other than `userId`, once each and sorted by name. */
export function listTeammates(
  teams: readonly Team[],
  userId: string | undefined,
): CaseMember[] {
  const teammatesById = new Map<string, CaseMember>();
  for (const team of teams) {
    for (const member of team.members) {
      if (member.userId === userId || member.displayName === "") continue;
      teammatesById.set(member.userId, {
        name: member.displayName,
        role: getJobTitle(member.userRole),
      });
    }
  }
  const collator = new Intl.Collator();
  return [...teammatesById.values()].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}
