import { act, screen } from "@testing-library/react-native";

import { useSyncStore } from "@/stores/syncStore";
import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { TEAMMATE_ID } from "@test/factories/teams";
import { pressButton } from "@test/interactions";
import { renderAccount } from "@test/renderAccount";

async function renderConfirmation() {
  const device = await renderAccount({
    cards: [buildCard(), buildCard({ ownerId: TEAMMATE_ID })],
    cases: [buildCase(), buildCase()],
  });
  await pressButton("Delete account");
  await pressButton("Delete my account");
  return device;
}

it("names the user's own records in the confirmation", async () => {
  await renderConfirmation();

  expect(
    screen.getByText(/with its 1 card, 2 cases and any templates/),
  ).toBeOnTheScreen();
});

it("gives no counts before the first sync has finished", async () => {
  const { api } = await renderAccount();
  api.isOffline = true;
  await pressButton("Delete account");
  act(() =>
    useSyncStore.setState({ hasCompletedFirstSync: false, lastSyncedAt: null }),
  );

  await pressButton("Delete my account");

  expect(screen.getByText(/with its cards, cases and any/)).toBeOnTheScreen();
});

it("deletes the account and clears the phone", async () => {
  const { api, services } = await renderConfirmation();

  await pressButton("Delete everything");

  await screen.findByRole("button", { name: "Email me a code" });
  expect(api.listRequestBodies("DELETE /account")).toHaveLength(1);
  expect((await services.keyValueStore.getAllKeys()).join()).not.toContain(
    TEST_USER_ID,
  );
  expect(services.secureStore.values.size).toBe(0);
});

it("deletes nothing when the user keeps the account", async () => {
  const { api } = await renderConfirmation();

  await pressButton("Keep my account");

  expect(api.listRequestBodies("DELETE /account")).toHaveLength(0);
});

it("keeps the local records when the server cannot be reached", async () => {
  const { api } = await renderConfirmation();
  api.isOffline = true;

  await pressButton("Delete everything");

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText("1 card")).toBeOnTheScreen();
});
