import type { TestAccount } from "@test/server/accounts";

/** What the server should allow, tracked independently of its responses. */
export interface AccessModel {
  teamId: string;
  owner: TestAccount;
  member: TestAccount;
  memberRole: "editor" | "viewer" | null;
  expiredAccounts: Set<TestAccount>;
}

export function canViewRecord(
  access: AccessModel,
  account: TestAccount,
  record: { ownerId: string; teamId?: string | null },
): boolean {
  const isInTeam = account === access.owner || access.memberRole !== null;
  return (
    record.ownerId === account.user.id ||
    (isInTeam && record.teamId === access.teamId)
  );
}

export function canEditTeamCards(
  access: AccessModel,
  account: TestAccount,
): boolean {
  const hasEditingRole =
    account === access.owner || access.memberRole === "editor";
  return hasEditingRole && !access.expiredAccounts.has(account);
}
