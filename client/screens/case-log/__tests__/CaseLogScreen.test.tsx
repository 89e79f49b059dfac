import { screen } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";
import { getStoredCases, renderSchedule } from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import {
  buildCompletedCase,
  buildMilestone,
  buildRoomMilestones,
} from "@test/factories/cases";
import {
  fillField,
  findButton,
  pressButton,
  selectOption,
} from "@test/interactions";
import { pickDateTime } from "@test/pickDateTime";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T15:00");

const timedCase = buildCompletedCase({
  surgeonName: "Dr. Rivera",
  specialty: "General",
  ownerRole: "First scrub",
});
const untimedCase = buildCompletedCase({
  procedure: "Knee arthroscopy",
  surgeonName: "Dr. Tanaka",
  specialty: "Orthopedics",
  startAt: "2026-12-03T08:00:00.000Z",
  durationMin: 60,
  orName: "5",
});
const julyCase = buildCompletedCase({
  procedure: "Tympanoplasty",
  startAt: "2026-07-01T08:00:00.000Z",
});

async function renderCaseLog() {
  await renderSchedule({
    cases: [timedCase, untimedCase, julyCase],
    milestones: [
      ...buildRoomMilestones(timedCase, 135),
      buildMilestone({ caseId: timedCase.id, type: "time_out" }),
    ],
  });
  await pressButton("Case log");
}

async function submitPastCase(day: string) {
  await renderSchedule();
  await pressButton("Case log");
  await pressButton("Log a past case");
  await fillField("Procedure", "Appendectomy");
  await fillField("OR", "OR 2");
  await pressButton(/^Date/);
  await pickDateTime(day);
  await pressButton("Save");
}

it("lists the date, OR, procedure and measured duration", async () => {
  await renderCaseLog();

  expect(await findButton(/cholecystectomy/)).toHaveTextContent(
    /Jan 12 · OR 3.*2 h 15 min$/,
  );
});

it("marks a duration that was not measured as planned", async () => {
  await renderCaseLog();

  expect(await findButton(/Knee arthroscopy/)).toHaveTextContent(
    /Dec 3 · OR 5.*1 h planned$/,
  );
});

it("widens the range to the academic year", async () => {
  await renderCaseLog();
  expect(await screen.findByLabelText("Cases: 2")).toBeOnTheScreen();

  await selectOption("Academic year");

  expect(await screen.findByLabelText("Cases: 3")).toBeOnTheScreen();
});

it("filters by a custom date range", async () => {
  await renderCaseLog();
  await selectOption("Custom");

  await pressButton(/^To,/);
  await pickDateTime("2026-12-03");

  expect(await screen.findByLabelText("Cases: 1")).toBeOnTheScreen();
  expect(screen.getByText("Knee arthroscopy")).toBeOnTheScreen();
});

it.each([
  ["Surgeon", "Dr. Rivera"],
  ["Specialty", "General"],
  ["Role", "First scrub"],
])("filters by %s", async (name, value) => {
  await renderCaseLog();

  await pressButton(new RegExp(`^${name}: All`));
  await pressButton(value);

  expect(await screen.findByLabelText("Cases: 1")).toBeOnTheScreen();
  expect(screen.queryByText("Knee arthroscopy")).not.toBeOnTheScreen();
});

it("offers to clear filters that match no case", async () => {
  await renderSchedule({ cases: [julyCase] });
  await pressButton("Case log");

  await pressButton("Show all cases");

  expect(await screen.findByText("Tympanoplasty")).toBeOnTheScreen();
});

it("charts the cases by month, duration, Time Out, procedure, specialty and role", async () => {
  await renderCaseLog();

  await pressButton("Statistics");

  const labels = screen
    .getAllByRole("img")
    .map(({ props }) => props["aria-label"]);
  expect(labels).toEqual(
    expect.arrayContaining([
      "November 2026: 0 cases",
      "December 2026: 1 case",
      "Actual: 2 h 15 min",
      "Planned: 1 h 30 min",
      "Time Out logged: 100%",
      "Laparoscopic cholecystectomy: 1 · Median 2 h 15 min · Planned 1 h 30 min",
      "Orthopedics: 1",
      "First scrub: 1",
    ]),
  );
});

it.each([
  "Cases per month. 2 cases. Highest: December 2026 and 1 other, with 1.",
  "By specialty. 2 cases. Highest: General and 1 other, with 1.",
])("gives a screen reader the summary %s", async (name) => {
  await renderCaseLog();

  await pressButton("Statistics");

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

it("pages the monthly chart back to earlier months", async () => {
  await renderCaseLog();
  await selectOption("All time");

  await pressButton("Earlier months");

  expect(screen.getByLabelText("July 2026: 1 case")).toBeOnTheScreen();
});

it("logs a past case as planned, without milestones, and shows it", async () => {
  await submitPastCase("2025-03-04");

  expect(await findButton(/Appendectomy/)).toHaveTextContent(
    /Mar 4 · OR 2.*1 h planned$/,
  );
  expect(useRecordStore.getState().milestonesByCaseId.size).toBe(0);
});

it("rejects a past case that starts in the future", async () => {
  await submitPastCase("2027-01-13");

  expect(
    await screen.findByText("Choose a start in the past."),
  ).toBeOnTheScreen();
  expect(getStoredCases()).toEqual([]);
});
