import { randomUUID } from "node:crypto";

import { setPlan, type TestAccount } from "@test/server/accounts";

import type { EventName } from "./schedules";
import { readServerRecords, type SimulationState } from "./simulationState";

function getMemberPath({ access }: SimulationState): string {
  return `/teams/${access.teamId}/members/${access.member.user.id}`;
}

function canManageMember({ access }: SimulationState): boolean {
  return (
    access.memberRole !== null && !access.expiredAccounts.has(access.owner)
  );
}

/** Events that reach the server without passing through a device's sync. */
export const SERVER_EVENTS: Record<
  EventName,
  (state: SimulationState, account: TestAccount) => Promise<void>
> = {
  async joinTeam({ access, inviteCode }) {
    if (access.memberRole !== null || access.expiredAccounts.has(access.member))
      return;
    await access.member.api.post("/teams/join", { inviteCode });
    access.memberRole = "viewer";
  },
  async leaveTeam(state) {
    if (state.access.memberRole === null) return;
    await state.access.member.api.delete(getMemberPath(state));
    state.access.memberRole = null;
  },
  async removeMember(state) {
    if (!canManageMember(state)) return;
    const { api } = state.access.owner;
    await api.delete(getMemberPath(state));
    state.access.memberRole = null;
    state.inviteCode = (await api.get("/teams")).data.teams[0].inviteCode;
  },
  async toggleMemberRole(state) {
    if (!canManageMember(state)) return;
    const role = state.access.memberRole === "editor" ? "viewer" : "editor";
    await state.access.owner.api.patch(getMemberPath(state), { role });
    state.access.memberRole = role;
  },
  async togglePlan({ access }, account) {
    const isRenewal = access.expiredAccounts.delete(account);
    if (!isRenewal) access.expiredAccounts.add(account);
    await setPlan(
      account,
      "premium",
      isRenewal ? undefined : new Date(Date.now() - 1000),
    );
  },
  async purgeDeletedRecords({ access, purgedRecords }, account) {
    const { cards, cases } = await readServerRecords(access);
    purgedRecords.cards.push(...cards.filter(({ deletedAt }) => deletedAt));
    purgedRecords.cases.push(...cases.filter(({ deletedAt }) => deletedAt));
    await account.api.post("/dev/purge");
  },
  async forgeChange({ access }, account) {
    const { cards } = await readServerRecords(access);
    const card = cards.find(
      ({ ownerId, teamId }) => ownerId !== account.user.id && teamId === null,
    );
    if (!card) return;
    const claims = {
      ownerId: account.user.id,
      role: "owner",
      teamId: access.teamId,
    };
    const change = {
      ...claims,
      mutationId: randomUUID(),
      type: "card",
      id: card.id,
      baseVersion: card.version,
      updatedAt: new Date().toISOString(),
      changedFields: Object.keys(claims),
      data: { procedure: "Forged", ...claims },
    };

    const { status } = await account.api.post(
      "/sync/push",
      { changes: [change] },
      { validateStatus: null },
    );

    expect(status).toBe(403);
    expect((await readServerRecords(access)).cards).toContainEqual(card);
  },
};
