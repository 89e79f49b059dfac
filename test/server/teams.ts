import { randomUUID } from "node:crypto";

import { createTeam, joinTeam, updateMember } from "@/api/teams";
import type { Team } from "@/lib/teams/teamSchema";

import type { TestAccount } from "./accounts";

interface TeamOptions {
  name?: string;
  editors?: TestAccount[];
  viewers?: TestAccount[];
}

/** Every account needs a paid plan. */
export async function createTeamWithMembers(
  owner: TestAccount,
  { name = "Main OR team", editors = [], viewers = [] }: TeamOptions = {},
): Promise<Team> {
  let team = await createTeam(owner.api, { id: randomUUID(), name });
  for (const member of [...editors, ...viewers]) {
    team = await joinTeam(member.api, { inviteCode: team.inviteCode });
  }
  for (const editor of editors) {
    team = await updateMember(owner.api, team.id, editor.user.id, { role: "editor" });
  }
  return team;
}
