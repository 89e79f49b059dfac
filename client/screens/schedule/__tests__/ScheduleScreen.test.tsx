import { act, screen } from "@testing-library/react-native";

import { useSyncStore } from "@/stores/syncStore";
import { renderSchedule } from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCase, buildMilestone } from "@test/factories/cases";
import {
  fillField,
  findButton,
  pressButton,
  selectOption,
  selectTab,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

async function saveNewCase() {
  await pressButton("New case");
  await fillField("Procedure", "Appendectomy");
  await fillField("OR", "OR 3");
  await pressButton("Save");
  await findButton(/Appendectomy/);
}

describe.each(["Pacific/Auckland", "Pacific/Honolulu"])("in %s", (timeZone) => {
  setUpTimeZone(timeZone);
  setUpClock("2027-01-12T07:35");

  it("lists an overnight case on both of its days, across a month boundary", async () => {
    await renderSchedule({
      cases: [buildCase({ startAt: toTimestamp("2027-01-31T23:00") })],
    });

    await selectOption("Sunday, January 31, 1 case");
    expect(await findButton(/cholecystectomy/)).toHaveTextContent(
      /Until Feb 1/,
    );

    await pressButton("Next month");
    expect(
      screen.getByRole("radio", { name: "Monday, February 1, 1 case" }),
    ).toBeChecked();
    expect(await findButton(/cholecystectomy/)).toHaveTextContent(
      /From Jan 31/,
    );
  });
});

describe("in UTC", () => {
  setUpTimeZone("UTC");
  setUpClock("2027-01-12T07:35");

  it("shows the empty state on a day without cases", async () => {
    await renderSchedule({ cases: [buildCase()] });

    await selectOption(/January 13/);

    expect(await screen.findByText("No cases scheduled")).toBeOnTheScreen();
  });

  it("returns to the current day with Today", async () => {
    await renderSchedule();
    await pressButton("Previous month");

    await pressButton("Today");

    expect(screen.getByRole("radio", { name: /January 12/ })).toBeChecked();
  });

  it("keeps a day selected after a save when the user returns from another tab", async () => {
    await renderSchedule();
    await saveNewCase();
    await selectOption(/January 20/);

    await selectTab("Cards");
    await selectTab("Schedule");

    expect(screen.getByRole("radio", { name: /January 20/ })).toBeChecked();
  });

  it("collapses to a week and moves by weeks", async () => {
    await renderSchedule();

    await pressButton("January 2027, show week");
    await pressButton("Next week");

    expect(screen.getAllByRole("radio")).toHaveLength(7);
    expect(screen.getByRole("radio", { name: /January 17/ })).toBeChecked();
  });

  it("says that cases are missing while the first sync cannot connect", async () => {
    await renderSchedule();

    act(() => {
      useSyncStore.setState({ hasCompletedFirstSync: false, isOnline: false });
    });

    expect(screen.getByText(/Cases in your account arrive/)).toBeOnTheScreen();
  });

  it("badges the cases that overlap in one OR", async () => {
    await renderSchedule({
      cases: [
        buildCase(),
        buildCase({ orName: "3" }),
        buildCase({ orName: "OR 5" }),
      ],
    });

    expect(await screen.findAllByText("Overlap")).toHaveLength(2);
  });

  it("opens the next case from the top of Cards", async () => {
    await renderApp({ cases: [buildCase()] });

    await pressButton(/Up next · OR 3 · 08:00/);

    expect(await findButton("Patient in room, next")).toBeOnTheScreen();
  });

  it("shows the running case and its latest milestone at the top of Cards", async () => {
    const runningCase = buildCase({ status: "in_progress" });

    await renderApp({
      cases: [runningCase],
      milestones: [buildMilestone({ caseId: runningCase.id })],
    });

    expect(await findButton(/In progress · OR 3/)).toHaveTextContent(
      /Time Out 08:15/,
    );
  });
});
