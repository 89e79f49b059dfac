import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  getStoredCases,
  renderCaseDetail,
  selectCaseAction,
} from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCard } from "@test/factories/cards";
import {
  buildCase,
  buildCompletedCase,
  buildRoomMilestones,
} from "@test/factories/cases";
import { findButton, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T10:20");

const runningCase = buildCase({ status: "in_progress" });
const milestones = buildRoomMilestones(runningCase, 135);

it("creates one case for a double tap on Start now", async () => {
  await renderApp({ cards: [buildCard()] });
  await pressButton(/cholecystectomy/);
  const startButton = await findButton("Start now");
  fireEvent.press(startButton);
  await findButton("Case actions");

  await act(async () => fireEvent.press(startButton));

  expect(getStoredCases()).toHaveLength(1);
});

describe("Start now on a card with a case today", () => {
  beforeEach(async () => {
    const card = buildCard();
    await renderCaseDetail(buildCase({ cardId: card.id }), { cards: [card] });
    await pressButton("Open card");
    await pressButton("Start now");
  });

  it("opens that case", async () => {
    await pressButton("Open that case");

    expect(
      await screen.findByRole("heading", { name: "OR 3 · 08:00" }),
    ).toBeOnTheScreen();
    expect(getStoredCases()).toHaveLength(1);
  });

  it("creates another case on request", async () => {
    await pressButton("Start another");

    expect(
      await screen.findByRole("heading", { name: "OR 3 · 10:20" }),
    ).toBeOnTheScreen();
    expect(getStoredCases()).toHaveLength(2);
  });
});

it("disables Complete case before the first milestone", async () => {
  await renderCaseDetail(buildCase());

  expect(await findButton("Complete case")).toBeDisabled();
});

it("shows the measured duration after completion", async () => {
  await renderCaseDetail(runningCase, { milestones });

  await pressButton("Complete case");

  expect(await screen.findByText("Completed")).toBeOnTheScreen();
  expect(screen.getByText("2 h 15 min")).toBeOnTheScreen();
});

it("offers the next case after completion", async () => {
  const nextCase = buildCase({
    procedure: "Appendectomy",
    startAt: "2027-01-12T11:00:00.000Z",
  });
  await renderCaseDetail(runningCase, { milestones, cases: [nextCase] });
  await pressButton("Complete case");

  await pressButton(/Up next/);

  expect(
    await screen.findByRole("heading", { name: "Appendectomy" }),
  ).toBeOnTheScreen();
});

it("offers no next case on a case completed on an earlier day", async () => {
  await renderCaseDetail(
    buildCompletedCase({ completedAt: "2027-01-11T10:00:00.000Z" }),
    { cases: [buildCase({ procedure: "Appendectomy" })] },
  );

  expect(
    screen.queryByRole("button", { name: /Up next/ }),
  ).not.toBeOnTheScreen();
});

it("keeps the screen awake only while the case is running", async () => {
  const { services } = await renderCaseDetail(runningCase, { milestones });
  expect(services.screenWakeLock.isHeld).toBe(true);

  await pressButton("Complete case");

  await waitFor(() => expect(services.screenWakeLock.isHeld).toBe(false));
});

it("reopens a completed case", async () => {
  await renderCaseDetail(buildCompletedCase({ id: runningCase.id }), {
    milestones,
  });

  await selectCaseAction("Reopen case");

  expect(await screen.findByText("In progress")).toBeOnTheScreen();
  expect(getStoredCases()).toMatchObject([{ completedAt: null }]);
});

it("undoes the reopening of a case that has no milestones", async () => {
  const pastCase = buildCompletedCase();
  await renderCaseDetail(pastCase);
  await selectCaseAction("Reopen case");

  await pressButton("Undo");

  expect(await screen.findByText("Completed")).toBeOnTheScreen();
  expect(getStoredCases()).toMatchObject([
    { completedAt: pastCase.completedAt },
  ]);
});

it("cancels and un-cancels a scheduled case", async () => {
  await renderCaseDetail(buildCase());

  await selectCaseAction("Cancel case");
  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();

  await pressButton("Un-cancel case");
  expect(await screen.findByText("Scheduled")).toBeOnTheScreen();
});

it("deletes a case after confirmation and restores it on Undo", async () => {
  await renderCaseDetail(runningCase, { milestones });

  await selectCaseAction("Delete case");
  await pressButton("Delete");
  expect(await screen.findByText("No cases scheduled")).toBeOnTheScreen();

  await pressButton("Undo");
  expect(await findButton(/cholecystectomy/)).toHaveTextContent(/In progress/);
});

it("leaves a case before its deletion is stored", async () => {
  const { services } = await renderCaseDetail(runningCase, { milestones });
  await selectCaseAction("Delete case");
  let finishWrites;
  const pendingWrite = new Promise((resolve) => (finishWrites = resolve));
  services.keyValueStore.onWrite = () => pendingWrite;

  await pressButton("Delete");

  expect(screen.getByRole("heading", { name: "Schedule" })).toBeOnTheScreen();
  await act(async () => finishWrites());
});

it("shows the alert of the linked card", async () => {
  const card = buildCard({ alertText: "Latex-free" });

  await renderCaseDetail(buildCase({ cardId: card.id }), { cards: [card] });

  expect(screen.getByText("Latex-free")).toBeOnTheScreen();
});

it("keeps its labels after the linked card is deleted", async () => {
  const card = buildCard({ deletedAt: "2027-01-11T08:00:00.000Z" });

  await renderCaseDetail(
    buildCase({ cardId: card.id, surgeonName: "Dr. Rivera" }),
    { cards: [card] },
  );

  expect(
    screen.getByRole("heading", { name: "Laparoscopic cholecystectomy" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Dr. Rivera")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: "Open card" }),
  ).not.toBeOnTheScreen();
});
