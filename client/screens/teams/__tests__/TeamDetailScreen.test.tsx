import { act, screen } from "@testing-library/react-native";

import { syncNow } from "@/stores/syncStore";
import { TEST_USER_ID } from "@test/factories/cards";
import {
  buildTeam,
  buildTeamMember,
  TEAMMATE_ID,
  TEST_TEAM_ID,
} from "@test/factories/teams";
import { fillField, pressButton } from "@test/interactions";
import { renderTeam, setServerTeams, setTeamRoute } from "@test/renderAccount";

const TEAM_PATH = `/teams/${TEST_TEAM_ID}`;
const TEAMMATE_PATH = `${TEAM_PATH}/members/${TEAMMATE_ID}`;

async function chooseTeamAction(name: string) {
  await pressButton("Team actions");
  await pressButton(name);
}

describe("invite code", () => {
  it("is copied", async () => {
    const { services } = await renderTeam("owner");

    await pressButton("Copy invite code");

    expect(services.clipboard.text).toBe("ACDE3479");
  });

  it("is shared with the team's name", async () => {
    const { services } = await renderTeam("owner");

    await pressButton("Share invite code");

    expect(services.sharing.sharedTexts).toEqual([
      expect.stringMatching(/Main OR team.*ACDE 3479/),
    ]);
  });

  it("is replaced", async () => {
    const { api } = await renderTeam("owner");
    setTeamRoute(
      api,
      `POST ${TEAM_PATH}/invite-code`,
      buildTeam("owner", { inviteCode: "HJKM9743" }),
    );

    await chooseTeamAction("Replace invite code");
    await pressButton("Replace code");

    expect(await screen.findByText("HJKM 9743")).toBeOnTheScreen();
  });
});

describe("the owner", () => {
  it("renames the team", async () => {
    const { api } = await renderTeam("owner");
    setTeamRoute(
      api,
      `PATCH ${TEAM_PATH}`,
      buildTeam("owner", { name: "Ortho team" }),
    );

    await chooseTeamAction("Rename team");
    await fillField("Team name", "Ortho team");
    await pressButton("Save name");

    expect(
      await screen.findByRole("heading", { name: "Ortho team" }),
    ).toBeOnTheScreen();
    expect(api.listRequestBodies(`PATCH ${TEAM_PATH}`)).toEqual([
      { name: "Ortho team" },
    ]);
  });

  it("changes a member's role", async () => {
    const { api } = await renderTeam("owner");
    setTeamRoute(
      api,
      `PATCH ${TEAMMATE_PATH}`,
      buildTeam("owner", { members: [buildTeamMember({ role: "editor" })] }),
    );

    await pressButton(/Priya Nair/);
    await pressButton("Editor");

    expect(await screen.findByText("Editor · Scrub nurse")).toBeOnTheScreen();
    expect(api.listRequestBodies(`PATCH ${TEAMMATE_PATH}`)).toEqual([
      { role: "editor" },
    ]);
  });

  it("removes a member", async () => {
    const { api } = await renderTeam("owner");
    const team = buildTeam("owner");
    setTeamRoute(api, `DELETE ${TEAMMATE_PATH}`, {
      ...team,
      members: team.members.slice(0, 1),
    });

    await pressButton(/Priya Nair/);
    await pressButton("Remove from team");
    await pressButton("Remove");

    expect(await screen.findByText("1 person")).toBeOnTheScreen();
  });

  it("dissolves the team without a plan", async () => {
    const { api } = await renderTeam("owner", { user: { plan: "free" } });
    setTeamRoute(api, `DELETE ${TEAM_PATH}`, null);

    await chooseTeamAction("Dissolve team");
    await pressButton("Dissolve");

    expect(await screen.findByText("No teams yet")).toBeOnTheScreen();
  });
});

describe("a member", () => {
  it("cannot manage the team", async () => {
    await renderTeam("editor");
    expect(
      screen.queryByRole("button", { name: /Priya Nair|Sam Okafor/ }),
    ).toBeNull();

    await pressButton("Team actions");

    await screen.findByRole("button", { name: "Leave team" });
    expect(
      screen.queryByRole("button", { name: /Rename|Replace|Dissolve/ }),
    ).toBeNull();
  });

  it("leaves without a plan", async () => {
    const { api } = await renderTeam("viewer", { user: { plan: "free" } });
    setTeamRoute(api, `DELETE ${TEAM_PATH}/members/${TEST_USER_ID}`, null);

    await chooseTeamAction("Leave team");
    await pressButton("Leave");

    expect(await screen.findByText("No teams yet")).toBeOnTheScreen();
  });

  it("learns of their removal at the next sync", async () => {
    const { api } = await renderTeam("viewer");
    api.memberships = [];
    setServerTeams(api, []);

    await act(syncNow);

    expect(
      await screen.findByText("You’re no longer in this team"),
    ).toBeOnTheScreen();
  });
});
