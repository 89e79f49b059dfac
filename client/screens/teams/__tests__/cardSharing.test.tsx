import { act, screen, waitFor } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";
import { syncNow } from "@/stores/syncStore";
import { buildCard } from "@test/factories/cards";
import {
  buildMembership,
  buildTeam,
  TEAMMATE_ID,
  TEST_TEAM_ID,
} from "@test/factories/teams";
import { fillField, pressButton } from "@test/interactions";
import { renderAppWithBilling, setTeamRoute } from "@test/renderAccount";

const card = buildCard();
const sharedCard = { ...card, teamId: TEST_TEAM_ID };
const teammateCard = { ...sharedCard, ownerId: TEAMMATE_ID };
const premiumUser = { plan: "premium" } as const;

async function renderCard(
  options?: Parameters<typeof renderAppWithBilling>[0],
) {
  const device = await renderAppWithBilling({ cards: [card], ...options });
  await pressButton(new RegExp(card.procedure));
  return device;
}

async function chooseCardAction(name: string) {
  await pressButton("Card actions");
  await pressButton(name);
}

function getStoredTeamId() {
  return useRecordStore.getState().cards.get(card.id)?.teamId;
}

it("shares nothing when a free user leaves the upgrade screen", async () => {
  await renderCard();
  await chooseCardAction("Share to team");
  await screen.findByText("Upgrade to share this card with a team.");

  await pressButton("Back");

  expect(screen.queryByText("Choose a team")).toBeNull();
  expect(getStoredTeamId()).toBeNull();
});

it("continues through the upgrade and a new team to a shared card", async () => {
  const { api } = await renderCard();
  setTeamRoute(api, "POST /teams", buildTeam("owner"));

  await chooseCardAction("Share to team");
  await pressButton("Upgrade to Premium");
  await fillField("Team name", "Main OR team");
  await pressButton("Create team");

  expect(await screen.findByText("1 shared card")).toBeOnTheScreen();
  expect(getStoredTeamId()).toBe(api.listRequestBodies("POST /teams")[0].id);
});

it("shares with an existing team while offline", async () => {
  const { api } = await renderCard({
    user: premiumUser,
    memberships: [buildMembership("editor")],
  });
  api.isOffline = true;

  await chooseCardAction("Share to team");
  await pressButton("Main OR team");

  expect(await screen.findByText("Shared with Main OR team")).toBeOnTheScreen();
  expect(getStoredTeamId()).toBe(TEST_TEAM_ID);
});

it("does not share with a team in which the user is a viewer", async () => {
  await renderCard({
    user: premiumUser,
    memberships: [buildMembership("viewer")],
  });

  await chooseCardAction("Share to team");
  await pressButton("Main OR team");

  expect(await screen.findByText(/make you an editor/)).toBeOnTheScreen();
  expect(getStoredTeamId()).toBeNull();
});

it("offers the upgrade when a queued share gets a 402", async () => {
  const { api } = await renderCard({
    user: premiumUser,
    memberships: [buildMembership("editor")],
  });
  await chooseCardAction("Share to team");
  api.user = { ...api.user, plan: "free" };
  api.setRoute("POST /sync/push", ({ body }) => ({
    status: 402,
    data: {
      results: [{ mutationId: body.changes[0].mutationId, status: 402 }],
    },
  }));

  await pressButton("Main OR team");
  await act(syncNow);
  await pressButton("Upgrade");

  expect(
    await screen.findByText("Upgrade to share this card with a team."),
  ).toBeOnTheScreen();
});

it("undoes unsharing", async () => {
  await renderCard({
    cards: [sharedCard],
    user: premiumUser,
    memberships: [buildMembership("editor")],
  });
  await chooseCardAction("Stop sharing");
  await waitFor(() => expect(getStoredTeamId()).toBeNull());

  await pressButton("Undo");

  await waitFor(() => expect(getStoredTeamId()).toBe(TEST_TEAM_ID));
});

it("lets a user without a plan unshare their own card", async () => {
  await renderCard({
    cards: [sharedCard],
    memberships: [buildMembership("editor")],
  });

  await chooseCardAction("Stop sharing");
  await pressButton("Stop sharing");

  await waitFor(() => expect(getStoredTeamId()).toBeNull());
});

it("returns the team's owner to the list after unsharing a teammate's card", async () => {
  await renderCard({
    cards: [teammateCard],
    user: premiumUser,
    memberships: [buildMembership("owner")],
  });

  await chooseCardAction("Stop sharing");
  await pressButton("Stop sharing");

  expect(
    await screen.findByRole("heading", { name: "Cards" }),
  ).toBeOnTheScreen();
  expect(getStoredTeamId()).toBeNull();
});

it.each([
  ["viewer", "premium", /You’re a viewer in this team/],
  ["editor", "free", /Your plan has ended/],
] as const)(
  "tells the %s on the %s plan why a card is read-only",
  async (role, plan, expectedReason) => {
    await renderCard({
      cards: [teammateCard],
      user: { plan },
      memberships: [buildMembership(role)],
    });

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  },
);
