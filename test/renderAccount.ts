import type { TeamRole } from "@/lib/teams/teamRoles";
import type { Team } from "@/lib/teams/teamSchema";

import { buildMembership, buildTeam } from "./factories/teams";
import type { FakeApi } from "./fakes/fakeApi";
import { pressButton, selectTab } from "./interactions";
import { renderApp, type RenderAppOptions } from "./renderApp";

/** Renders the app with a `Billing` whose purchases also reach the fake server. */
export async function renderAppWithBilling(options?: RenderAppOptions) {
  const device = await renderApp(options);
  device.services.billing.onPurchase = (plan) => {
    device.api.user = { ...device.api.user, plan, planExpiresAt: null };
    return "purchased";
  };
  setServerTeams(device.api, []);
  return device;
}

export async function renderAccount(options?: RenderAppOptions) {
  const device = await renderAppWithBilling(options);
  await selectTab("Account");
  return device;
}

/** Opens the detail screen of a team in which the user has `role`. */
export async function renderTeam(role: TeamRole, options?: RenderAppOptions) {
  const device = await renderAccount({
    user: { plan: "premium" },
    memberships: [buildMembership(role)],
    ...options,
  });
  setServerTeams(device.api, [buildTeam(role)]);
  await pressButton(/^Teams/);
  await pressButton(/2 members/);
  return device;
}

export function setServerTeams(api: FakeApi, teams: Team[]): void {
  api.setRoute("GET /teams", { data: { teams } });
}

/** Makes `route` answer with `team`, which then is the user's only one. Null means no team. */
export function setTeamRoute(
  api: FakeApi,
  route: string,
  team: Team | null,
): void {
  api.setRoute(route, ({ body }) => {
    const storedTeam = team && { ...team, id: body?.id ?? team.id };
    setServerTeams(api, storedTeam ? [storedTeam] : []);
    return storedTeam ? { data: storedTeam } : { status: 204 };
  });
}
