import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { syncNow } from "@/stores/syncStore";
import {
  getStoredCases,
  renderCaseDetail,
  renderSchedule,
} from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { findButton, pressButton, selectOption } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T07:00");

const trocar = buildCardItem({ name: "Trocar", quantity: 3 });
const catheter = buildCardItem({ name: "Catheter", holdQuantity: 1 });
const card = buildCard({ items: [trocar, catheter] });
const surgicalCase = buildCase({ cardId: card.id });
const pickedTrocar = { [`${trocar.id}:open`]: "picked" } as const;

function findLine(name: RegExp) {
  return screen.findByRole("checkbox", { name });
}

describe("the pick list of a case", () => {
  async function renderPickList() {
    const device = await renderCaseDetail(surgicalCase, { cards: [card] });
    await pressButton(/^Pick list/);
    return device;
  }

  it("ticks an item in one tap and shows the progress on the case", async () => {
    await renderPickList();

    await userEvent.press(await findLine(/Trocar · Open 3/));
    await pressButton("Back");

    expect(await findButton(/1 of 2 picked/)).toBeOnTheScreen();
  });

  it("keeps both of two ticks made before a re-render", async () => {
    await renderPickList();
    const lines = await screen.findAllByRole("checkbox");

    lines.forEach((line) => fireEvent.press(line));

    expect(await screen.findByText("2 of 2 picked")).toBeOnTheScreen();
  });

  it("marks an item missing and filters by it", async () => {
    await renderPickList();

    await pressButton("Mark Catheter missing");
    await selectOption("Missing 1");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName(
      "Catheter · Hold 1 · Missing",
    );
  });

  it("keeps its ticks when the card is edited", async () => {
    const { api } = await renderPickList();
    await userEvent.press(await findLine(/Trocar/));
    const items = [
      buildCardItem(),
      { ...trocar, name: "Trocar, 5 mm" },
      catheter,
    ];

    api.feed.putRecords({ cards: [{ ...card, items, version: 2 }] });
    await act(syncNow);

    expect(await screen.findByText("1 of 3 picked")).toBeOnTheScreen();
    expect(await findLine(/Trocar, 5 mm/)).toBeChecked();
  });

  it("shows its progress in Up next", async () => {
    await renderApp({
      cards: [card],
      cases: [{ ...surgicalCase, pickStatuses: pickedTrocar }],
    });

    expect(await findButton(/Up next/)).toHaveTextContent(/1 of 2 picked/);
  });
});

describe("the pick list of a day", () => {
  const laterCase = buildCase({
    cardId: card.id,
    orName: "OR 5",
    startAt: "2027-01-12T13:00:00.000Z",
  });

  async function renderDayPickList(cases = [surgicalCase, laterCase]) {
    await renderSchedule({ cards: [card], cases });
    await pressButton("Day pick list");
  }

  it("sums an item and names the cases that need it", async () => {
    await renderDayPickList();

    expect(await findLine(/Trocar · Open 6/)).toHaveTextContent(
      /OR 3 · 08:00 ×3\sOR 5 · 13:00 ×3/,
    );
  });

  it("ticks an item for every case that needs it", async () => {
    await renderDayPickList();

    await userEvent.press(await findLine(/Trocar/));

    await screen.findByText("1 of 2 picked");
    expect(getStoredCases().map(({ pickStatuses }) => pickStatuses)).toEqual([
      pickedTrocar,
      pickedTrocar,
    ]);
  });

  it("names a case that has no card", async () => {
    await renderDayPickList([
      laterCase,
      buildCase({ procedure: "Appendectomy" }),
    ]);

    expect(
      await screen.findByText("No card, so not on this list"),
    ).toBeOnTheScreen();
    expect(screen.getByText("OR 3 · 08:00: Appendectomy")).toBeOnTheScreen();
  });
});
