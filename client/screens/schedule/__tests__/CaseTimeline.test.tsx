import { act, screen } from "@testing-library/react-native";

import type { MilestoneType } from "@/lib/cases/caseSchema";
import { syncNow } from "@/stores/syncStore";
import { getStoredCases, renderCaseDetail } from "@test/caseScreens";
import { setClock, setUpClock } from "@test/clock";
import { buildCase, buildMilestone } from "@test/factories/cases";
import { findButton, pressButton } from "@test/interactions";
import { pickDateTime } from "@test/pickDateTime";
import { recordAnnouncements } from "@test/screenReader";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T08:19");

/** `times` maps a milestone type to its "HH:mm" on the day of the case. */
async function renderTimeline(
  times: Partial<Record<MilestoneType, string>> = {},
) {
  const surgicalCase = buildCase();
  const milestones = Object.entries(times).map(([type, time]) =>
    buildMilestone({
      caseId: surgicalCase.id,
      type: type as MilestoneType,
      at: toTimestamp(`2027-01-12T${time}`),
    }),
  );
  const device = await renderCaseDetail(surgicalCase, { milestones });
  setClock("2027-01-12T08:19");
  return device;
}

function queryEntries() {
  return screen.queryAllByRole("button", { name: /^Edit .* at / });
}

describe("recording", () => {
  it("stores the current time, starts the case and plays a haptic", async () => {
    const { services } = await renderTimeline();

    await pressButton("Time Out");

    expect(await findButton("Edit Time Out at 08:19")).toBeOnTheScreen();
    expect(getStoredCases()).toMatchObject([{ status: "in_progress" }]);
    expect(services.haptics.playedEffects).toContain("success");
  });

  it("announces the milestone and its time", async () => {
    await renderTimeline();
    const announcements = recordAnnouncements();

    await pressButton("Time Out");
    await findButton("Undo");

    expect(announcements).toEqual(["Time Out at 08:19"]);
  });

  it("highlights the milestone after the furthest one logged", async () => {
    await renderTimeline({ time_out: "08:10" });

    expect(await findButton("Incision, next")).toBeOnTheScreen();
  });

  it("returns the case to scheduled on Undo of the first milestone", async () => {
    await renderTimeline();
    await pressButton("Time Out");

    await pressButton("Undo");

    expect(await screen.findByText("Scheduled")).toBeOnTheScreen();
    expect(getStoredCases()).toMatchObject([{ status: "scheduled" }]);
  });

  it.each([
    ["Replace", 1],
    ["Add another", 2],
  ])("answers 'Replace or add?' with %s", async (choice, expectedCount) => {
    await renderTimeline({ time_out: "08:10" });
    await pressButton("Time Out, logged at 08:10");
    await screen.findByText("Replace or add?");

    await pressButton(choice);

    expect(await findButton("Edit Time Out at 08:19")).toBeOnTheScreen();
    expect(queryEntries()).toHaveLength(expectedCount);
  });

  it("restores a replaced time on Undo", async () => {
    await renderTimeline({ time_out: "08:10" });
    await pressButton("Time Out, logged at 08:10");
    await pressButton("Replace");

    await pressButton("Undo");

    expect(await findButton("Edit Time Out at 08:10")).toBeOnTheScreen();
  });

  it("labels a custom milestone", async () => {
    await renderTimeline();
    await pressButton("Custom");

    await pressButton("Tourniquet up");
    await pressButton("Save entry");

    expect(await findButton("Edit Tourniquet up at 08:19")).toBeOnTheScreen();
  });
});

describe("outside the time window", () => {
  async function tapTimeOutDaysLater() {
    await renderTimeline();
    setClock("2027-01-15T14:00");
    await pressButton("Time Out");
  }

  it("moves the case to now on request", async () => {
    await tapTimeOutDaysLater();

    await pressButton("Move case to now");

    expect(await findButton("Edit Time Out at 14:00")).toBeOnTheScreen();
    expect(screen.getByText("Jan 15, 2027")).toBeOnTheScreen();
  });

  it("lets the user enter an earlier time", async () => {
    await tapTimeOutDaysLater();

    await pressButton("Enter an earlier time");
    await pressButton("+5 min");
    await pressButton("Save entry");

    expect(await findButton("Edit Time Out at 08:05")).toBeOnTheScreen();
  });

  it("recommends an earlier time for a case that has entries", async () => {
    await renderTimeline({ in_room: "08:02" });
    setClock("2027-01-15T14:00");

    await pressButton("Patient out");

    const [firstChoice] = await screen.findAllByRole("button", {
      name: /Enter an earlier time|Move case to now/,
    });
    expect(firstChoice).toHaveTextContent("Enter an earlier time");
  });

  it("records nothing on Cancel", async () => {
    await tapTimeOutDaysLater();

    await pressButton("Cancel");

    expect(await screen.findByText("Scheduled")).toBeOnTheScreen();
    expect(queryEntries()).toEqual([]);
  });
});

describe("editing", () => {
  it("subtracts 5 minutes across midnight", async () => {
    await renderTimeline({ in_room: "00:02" });
    await pressButton("Edit Patient in room at 00:02");

    await pressButton("−5 min");
    await pressButton("Save entry");

    expect(
      await findButton("Edit Patient in room at 23:57 · Mon, Jan 11"),
    ).toBeOnTheScreen();
  });

  it("rejects a time outside the window", async () => {
    await renderTimeline({ in_room: "08:02" });
    await pressButton("Edit Patient in room at 08:02");

    await pressButton(/^Date,/);
    await pickDateTime("2027-01-10");

    expect(
      screen.getByText(/between 12 h before the case starts and 36 h after/),
    ).toBeOnTheScreen();
    expect(await findButton("Save entry")).toBeDisabled();
  });

  it("flags both entries when Patient out is before Patient in room", async () => {
    await renderTimeline({ in_room: "08:02", out_room: "08:15" });
    await pressButton("Edit Patient out at 08:15");

    await pressButton(/^Time,/);
    await pickDateTime("07:30");
    await pressButton("Save entry");

    expect(
      await screen.findByText("Patient out is before Patient in room"),
    ).toBeOnTheScreen();
    expect(screen.getAllByText("Check time")).toHaveLength(2);
  });

  it("deletes an entry and restores it on Undo", async () => {
    await renderTimeline({ in_room: "08:02" });
    await pressButton("Edit Patient in room at 08:02");

    await pressButton("Delete entry");
    expect(await screen.findByText("Scheduled")).toBeOnTheScreen();

    await pressButton("Undo");
    expect(await findButton("Edit Patient in room at 08:02")).toBeOnTheScreen();
  });

  it("keeps a time that synced while the label was being edited", async () => {
    const surgicalCase = buildCase();
    const entry = buildMilestone({ caseId: surgicalCase.id, type: "custom" });
    const { api } = await renderCaseDetail(surgicalCase, {
      milestones: [entry],
    });
    await pressButton("Edit Custom at 08:15");
    api.feed.putRecords({
      milestones: [
        { ...entry, at: toTimestamp("2027-01-12T08:05"), version: 2 },
      ],
    });
    await act(syncNow);

    await pressButton("Tourniquet up");
    await pressButton("Save entry");

    expect(await findButton("Edit Tourniquet up at 08:05")).toBeOnTheScreen();
  });

  it("asks before discarding an edited time", async () => {
    await renderTimeline({ in_room: "08:02" });
    await pressButton("Edit Patient in room at 08:02");
    await pressButton("−5 min");

    await pressButton("Close");
    await pressButton("Discard changes");

    expect(await findButton("Edit Patient in room at 08:02")).toBeOnTheScreen();
  });
});

it("derives the running clock from timestamps", async () => {
  await renderTimeline({ in_room: "08:02" });

  setClock("2027-01-12T10:20");

  expect(await screen.findByText(/^2:18:\d\d$/)).toBeOnTheScreen();
});
