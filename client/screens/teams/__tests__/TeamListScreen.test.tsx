import { screen } from "@testing-library/react-native";

import { buildMembership, buildTeam } from "@test/factories/teams";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton, selectTab } from "@test/interactions";
import {
  renderAccount,
  renderTeam,
  setServerTeams,
  setTeamRoute,
} from "@test/renderAccount";
import { restartApp } from "@test/renderApp";

async function renderForm(buttonName: string, displayName = "Sam Okafor") {
  const device = await renderAccount({
    user: { plan: "premium", displayName },
  });
  await pressButton("Teams");
  await pressButton(buttonName);
  return device;
}

it("shows a free user the empty state when the server answers 402", async () => {
  const { api } = await renderAccount();
  api.setRoute("GET /teams", buildErrorResponse(402, "payment_required"));

  await pressButton("Teams");

  expect(await screen.findByText("No teams yet")).toBeOnTheScreen();
});

it("opens the join form after a free user upgrades", async () => {
  await renderAccount();
  await pressButton("Teams");

  await pressButton("Join a team");
  await pressButton("Upgrade to Premium");

  expect(await screen.findByLabelText("Invite code")).toBeOnTheScreen();
});

it("retries a failed load", async () => {
  const { api } = await renderAccount({
    memberships: [buildMembership("viewer")],
  });
  api.setRoute("GET /teams", buildErrorResponse(503, "unavailable"));
  await pressButton(/^Teams/);
  await screen.findByText("Couldn’t load your teams");
  setServerTeams(api, [buildTeam("viewer")]);

  await pressButton("Try again");

  expect(await screen.findByText("Viewer · 2 members")).toBeOnTheScreen();
});

it("shows the stored teams after an offline restart", async () => {
  const { api, services } = await renderTeam("owner");
  api.isOffline = true;
  await restartApp(services);

  await selectTab("Account");
  await pressButton(/^Teams/);

  expect(await screen.findByText("Owner · 2 members")).toBeOnTheScreen();
  expect(await screen.findByText("This may be out of date")).toBeOnTheScreen();
});

describe("creating", () => {
  it("asks a nameless user for a name", async () => {
    const { api } = await renderForm("New team", "");

    await fillField("Team name", "Main OR team");
    await pressButton("Create team");

    expect(await screen.findByText(/Enter your name/)).toBeOnTheScreen();
    expect(api.listRequestBodies("POST /teams")).toEqual([]);
  });

  it("retries with the same id after a lost response", async () => {
    const { api } = await renderForm("New team");
    api.setRoute("POST /teams", NETWORK_FAILURE);
    await fillField("Team name", "Main OR team");
    await pressButton("Create team");
    await screen.findByText(/No connection/);
    setTeamRoute(api, "POST /teams", buildTeam("owner"));

    await pressButton("Create team");

    await screen.findByText("ACDE 3479");
    const [firstBody, secondBody] = api.listRequestBodies("POST /teams");
    expect(secondBody).toEqual(firstBody);
  });

  it("sends the form again after a 402 and an upgrade", async () => {
    const { api } = await renderForm("New team");
    api.user = { ...api.user, plan: "free" };
    api.setRoute("POST /teams", buildErrorResponse(402, "payment_required"));
    await fillField("Team name", "Main OR team");
    await pressButton("Create team");
    await screen.findByText("Scrubset Premium");
    setTeamRoute(api, "POST /teams", buildTeam("owner"));

    await pressButton("Upgrade to Premium");

    expect(await screen.findByText("ACDE 3479")).toBeOnTheScreen();
  });
});

describe("joining", () => {
  it("saves the user's name and sends the normalized code", async () => {
    const { api } = await renderForm("Join a team", "");
    setTeamRoute(api, "POST /teams/join", buildTeam("viewer"));

    await fillField("Invite code", " acde 3479");
    await fillField("Your name", "Sam Lee");
    await pressButton("Join team");

    await screen.findByRole("heading", { name: "Main OR team" });
    expect(api.listRequestBodies("POST /teams/join")).toEqual([
      { inviteCode: "ACDE3479" },
    ]);
    expect(api.user.displayName).toBe("Sam Lee");
  });

  it.each([
    [404, "invalid_invite_code", /match a team/],
    [409, "team_full", /This team is full/],
    [429, "rate_limited", /Too many attempts/],
  ])(
    "explains a %i %s and keeps the code",
    async (status, code, expectedText) => {
      const { api } = await renderForm("Join a team");
      api.setRoute("POST /teams/join", buildErrorResponse(status, code));

      await fillField("Invite code", "ACDE3479");
      await pressButton("Join team");

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(
        "ACDE3479",
      );
    },
  );
});
