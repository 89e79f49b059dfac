import { act, screen } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";
import { syncNow } from "@/stores/syncStore";
import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import { buildTemplate } from "@test/factories/templates";
import { NETWORK_FAILURE } from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton } from "@test/interactions";
import { serveTemplates } from "@test/libraryRoutes";
import { renderApp } from "@test/renderApp";

const namedContent = {
  items: [buildCardItem({ kind: "instrument", name: "Kelly clamp" })],
  steps: buildSteps("Call Dr. Kelly"),
};

function servePublishing(api) {
  api.setRoute("POST /templates", ({ body: { sourceCardId, ...content } }) => {
    const template = buildTemplate({ ...content, isMine: true });
    serveTemplates(api, [template]);
    return { data: template };
  });
}

async function renderPublishScreen(overrides = {}) {
  const card = buildCard({
    procedure: "Appendectomy",
    specialty: "General",
    surgeonName: "Dr. Kelly",
    ...overrides,
  });
  const app = await renderApp({ user: { plan: "premium" }, cards: [card] });
  servePublishing(app.api);
  await pressButton(/Appendectomy/);
  await pressButton("Card actions");
  await pressButton("Publish as template");
  await screen.findByText("Everything below becomes public");
  return { ...app, card };
}

async function publishTemplate(api) {
  await pressButton("Publish");
  await screen.findByRole("button", { name: "Withdraw from library" });
  return api.listRequestBodies("POST /templates").at(-1);
}

it("sends nothing until every name match is decided", async () => {
  const { api } = await renderPublishScreen(namedContent);

  await pressButton("Publish");

  expect(await screen.findByText(/Choose Replace or Keep/)).toBeOnTheScreen();
  expect(api.listRequestBodies("POST /templates")).toEqual([]);
});

it("keeps an instrument's name and replaces the remaining matches", async () => {
  const { api, user } = await renderPublishScreen(namedContent);

  await user.press(
    screen.getByRole("radio", { name: "Keep Kelly in “Kelly clamp”" }),
  );
  await pressButton("Replace the rest");

  expect((await publishTemplate(api)).payload).toMatchObject({
    items: [{ name: "Kelly clamp" }],
    steps: [{ text: "Call the surgeon" }],
  });
});

it("publishes general notes once they are switched on", async () => {
  const { api, user } = await renderPublishScreen({ notes: "Warm the room" });

  await user.press(
    screen.getByRole("checkbox", {
      name: /Include general notes/,
      checked: false,
    }),
  );

  expect((await publishTemplate(api)).payload.notes).toBe("Warm the room");
});

it("publishes edited text without changing the card", async () => {
  const { api, card } = await renderPublishScreen({
    steps: buildSteps("Page 4411"),
  });

  await pressButton(/Page 4411/);
  await fillField("Step", "Page the rep");
  await pressButton("Save text");

  expect((await publishTemplate(api)).payload.steps).toMatchObject([
    { text: "Page the rep" },
  ]);
  expect(useRecordStore.getState().cards.get(card.id).steps).toEqual(
    card.steps,
  );
});

it("omits an item that is left out", async () => {
  const { api } = await renderPublishScreen({
    items: [buildCardItem({ name: "Loaner tray" })],
  });

  await pressButton(/Loaner tray/);
  await pressButton("Leave out");

  expect((await publishTemplate(api)).payload.items).toEqual([]);
});

it("restores a left-out item with Undo", async () => {
  await renderPublishScreen({
    items: [buildCardItem({ name: "Loaner tray" })],
  });
  await pressButton(/Loaner tray/);
  await pressButton("Leave out");

  await pressButton("Undo");

  expect(
    await screen.findByRole("button", { name: /Loaner tray/ }),
  ).toBeOnTheScreen();
});

it("restores left-out lines without the Undo toast", async () => {
  const { api } = await renderPublishScreen({
    items: [buildCardItem({ name: "Loaner tray" })],
  });
  await pressButton(/Loaner tray/);
  await pressButton("Leave out");

  await pressButton("Put back 1 left-out line");

  expect((await publishTemplate(api)).payload.items).toHaveLength(1);
});

it.each(["AV", "x".repeat(81)])(
  "refuses the title %j and keeps it in the field",
  async (title) => {
    await renderPublishScreen();
    await pressButton(/Title/);

    await fillField("Title", title);
    await pressButton("Save text");

    expect(
      await screen.findByText("Use 3 to 80 characters."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(title);
  },
);

it("asks for a specialty when the card has none", async () => {
  const { api } = await renderPublishScreen({ specialty: null });

  await pressButton("Publish");
  await pressButton("Colorectal");
  await pressButton("Save text");

  expect((await publishTemplate(api)).specialty).toBe("Colorectal");
});

it("ignores an edit that syncs in during the review", async () => {
  const { api, card } = await renderPublishScreen();

  api.feed.putRecords({
    cards: [{ ...card, version: 2, alertText: "Unreviewed" }],
  });
  await act(syncNow);

  expect((await publishTemplate(api)).payload.alertText).toBeNull();
});

it("repeats the same request after a failure", async () => {
  const { api } = await renderPublishScreen(namedContent);
  await pressButton("Replace all");
  api.setRoute("POST /templates", NETWORK_FAILURE);
  await pressButton("Publish");
  await screen.findByText(/No connection/);
  servePublishing(api);

  const secondBody = await publishTemplate(api);

  expect(api.listRequestBodies("POST /templates")).toEqual([
    secondBody,
    secondBody,
  ]);
});

it("asks before leaving with changes", async () => {
  await renderPublishScreen(namedContent);
  await pressButton("Replace all");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
