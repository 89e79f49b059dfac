import { act, screen } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";
import { syncNow } from "@/stores/syncStore";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

async function openDetail(card, { cards = [], ...options } = {}) {
  const device = await renderApp({ cards: [card, ...cards], ...options });
  await pressButton(new RegExp(card.procedure));
  await screen.findByRole("heading", { name: card.procedure });
  return device;
}

function getStoredCard({ id }) {
  return useRecordStore.getState().cards.get(id);
}

it("hides empty sections", async () => {
  await openDetail(buildCard({ items: [buildCardItem({ kind: "suture" })] }));

  expect(screen.getByRole("heading", { name: "Sutures" })).toBeOnTheScreen();
  expect(screen.queryByText("Medications")).not.toBeOnTheScreen();
});

it("says that a card has no content", async () => {
  await openDetail(buildCard());

  expect(screen.getByText("No items or steps yet")).toBeOnTheScreen();
});

describe("Duplicate", () => {
  beforeEach(async () => {
    await openDetail(buildCard({ procedure: "Appendectomy" }));
    await pressButton("Card actions");
    await pressButton("Duplicate");
  });

  it("opens the copy in the editor", async () => {
    expect(await screen.findByLabelText("Procedure")).toHaveDisplayValue(
      "Appendectomy (copy)",
    );
  });

  it("shows the copy when the editor closes", async () => {
    await pressButton("Cancel");

    expect(
      await screen.findByRole("heading", { name: "Appendectomy (copy)" }),
    ).toBeOnTheScreen();
  });
});

it("lists a deleted card with its days left", async () => {
  await openDetail(buildCard());
  await pressButton("Card actions");
  await pressButton("Delete");
  await pressButton("Delete card");

  await pressButton("Manage cards");
  await pressButton("Recently deleted");

  expect(await screen.findByText("30 days left")).toBeOnTheScreen();
});

it("dates a card that is marked as checked", async () => {
  await openDetail(buildCard());

  await pressButton("Mark as checked");

  expect(await screen.findByText(/^Last checked /)).toBeOnTheScreen();
});

describe("a conflict", () => {
  const original = buildCard({ procedure: "Appendectomy", music: "Jazz" });
  const copy = buildCard({
    procedure: "Lap appy",
    music: "Opera",
    conflictOfId: original.id,
  });

  async function resolveConflict(buttonName) {
    await openDetail(original, { cards: [copy] });
    await pressButton("Compare versions");
    await pressButton(buttonName);
    await screen.findByText(/is in Recently deleted|Both are in your cards/);
  }

  it("is resolved for the current card by deleting the copy", async () => {
    await resolveConflict("Keep current");

    expect(getStoredCard(original).music).toBe("Jazz");
    expect(getStoredCard(copy).deletedAt).not.toBeNull();
  });

  it("is resolved for the copy with the replaced content restorable", async () => {
    await resolveConflict("Keep copy");

    expect(getStoredCard(original).music).toBe("Opera");
    expect(getStoredCard(copy)).toMatchObject({
      music: "Jazz",
      deletedAt: expect.any(String),
    });
  });

  it("is resolved for both by detaching the copy", async () => {
    await resolveConflict("Keep both");

    expect(getStoredCard(copy)).toMatchObject({
      conflictOfId: null,
      deletedAt: null,
    });
  });
});

describe("a team card that changed since it was opened", () => {
  const membership = { teamId: "team-id", teamName: "Main OR", role: "viewer" };
  const card = buildCard({
    teamId: "team-id",
    ownerId: "teammate-id",
    gloveSize: "7",
  });

  async function receiveEdit(getAuthorId) {
    const { api } = await openDetail(card, { memberships: [membership] });
    await pressButton("Back");
    api.feed.putRecords({
      cards: [
        { ...card, version: 2, gloveSize: "8", updatedById: getAuthorId(api) },
      ],
    });
    await act(syncNow);
  }

  it("shows what a teammate changed", async () => {
    await receiveEdit(() => "teammate-id");

    await pressButton(/Updated/);
    await pressButton("See what changed");

    expect(await screen.findByLabelText("Before: 7")).toBeOnTheScreen();
    expect(screen.getByLabelText("Now: 8")).toBeOnTheScreen();
  });

  it("has no badge for the user's own edit from another device", async () => {
    await receiveEdit((api) => api.user.id);

    expect(screen.getByText("Dr. Rivera · Gloves 8")).toBeOnTheScreen();
    expect(screen.queryByText("Updated")).not.toBeOnTheScreen();
  });
});

it("replaces an item only on the ticked cards", async () => {
  const tickedCard = buildCard({ items: [buildCardItem()] });
  const untickedCard = buildCard({
    procedure: "Appendectomy",
    items: [buildCardItem()],
  });
  const { user } = await openDetail(tickedCard, { cards: [untickedCard] });
  await pressButton(/Specimen bag/);
  await pressButton("Replace this item on other cards");
  await fillField("Replace with", "Reusable pouch");

  await user.press(screen.getByRole("checkbox", { name: /Appendectomy/ }));
  await pressButton("Replace on 1 card");

  await screen.findByText("Replaced on 1 card");
  expect(getStoredCard(tickedCard).items).toMatchObject([
    { name: "Reusable pouch" },
  ]);
  expect(getStoredCard(untickedCard).items).toEqual(untickedCard.items);
});
