import { act, screen } from "@testing-library/react-native";

import { writeRecords } from "@/stores/recordStore";
import { syncNow } from "@/stores/syncStore";
import { buildCard } from "@test/factories/cards";
import type { FakeApi } from "@test/fakes/fakeApi";
import { pressButton } from "@test/interactions";
import { renderAccount } from "@test/renderAccount";

const card = buildCard();

async function editCard() {
  await act(async () => {
    await writeRecords([
      { type: "card", id: card.id, update: () => ({ music: "Jazz" }) },
    ]);
    await syncNow();
  });
}

function rejectPushes(api: FakeApi, invalidPath: string) {
  const message = "String should have at most 120 characters";
  api.setRoute("POST /sync/push", ({ body }) => ({
    status: 422,
    data: {
      results: [
        {
          mutationId: body.changes[0].mutationId,
          status: 422,
          error: {
            code: "validation_failed",
            message,
            fields: { [invalidPath]: message },
          },
        },
      ],
    },
  }));
}

it("counts the changes that were saved offline", async () => {
  const { api, services } = await renderAccount({ cards: [card] });
  api.isOffline = true;
  act(() => services.connectivity.setIsOnline(false));

  await editCard();

  expect(
    screen.getByRole("button", { name: /^Working offline/ }),
  ).toHaveTextContent(/1 change is saved on this phone/);
});

it("sends a waiting change on Sync now", async () => {
  const { api, services } = await renderAccount({ cards: [card] });
  api.isOffline = true;
  act(() => services.connectivity.setIsOnline(false));
  await editCard();
  await pressButton(/^Working offline/);
  api.isOffline = false;

  await pressButton("Sync now");

  expect(await screen.findByText("Sync finished")).toBeOnTheScreen();
  expect(screen.getByText("Nothing")).toBeOnTheScreen();
});

it("opens a rejected card from the row that gives the reason", async () => {
  const { api } = await renderAccount({ cards: [card] });
  rejectPushes(api, "data.music");
  await editCard();

  await pressButton(/^Not synced/);
  await pressButton(/Check “Music”/);

  expect(
    await screen.findByRole("heading", { name: card.procedure }),
  ).toBeOnTheScreen();
});
