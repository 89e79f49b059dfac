import { act, screen, waitFor } from "@testing-library/react-native";

import { syncNow } from "@/stores/syncStore";
import {
  getStoredCases,
  renderCaseDetail,
  renderSchedule,
  selectCaseAction,
} from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCard } from "@test/factories/cards";
import {
  buildCase,
  buildCompletedCase,
  buildRoomMilestones,
} from "@test/factories/cases";
import { buildMembership, buildTeam } from "@test/factories/teams";
import {
  fillField,
  findButton,
  pressButton,
  selectOption,
  selectTab,
} from "@test/interactions";
import { pickDateTime } from "@test/pickDateTime";
import { setServerTeams } from "@test/renderAccount";
import { restartApp } from "@test/renderApp";
import { recordAnnouncements } from "@test/screenReader";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T08:50");

async function renderNewCase(options?: Parameters<typeof renderSchedule>[0]) {
  const device = await renderSchedule(options);
  await pressButton("New case");
  await screen.findByLabelText("Procedure");
  return device;
}

async function fillRequiredFields() {
  await fillField("Procedure", "Appendectomy");
  await fillField("OR", "OR 3");
}

it("saves every field and shows the case on its day", async () => {
  await renderNewCase();
  await fillRequiredFields();
  await pressButton(/^Date/);
  await pickDateTime("2027-02-03");
  await pressButton(/^Start time/);
  await pickDateTime("13:30");
  await selectOption("1 h 30 min");
  await fillField("Surgeon", "Dr. Tanaka");
  await pressButton("General");
  await pressButton("First scrub");
  await selectOption("30 min before");
  await pressButton("Add team member");
  await fillField("Name of team member 1", "Ana");
  await fillField("Role of team member 1", "Circulator");

  await pressButton("Save");

  expect(
    await screen.findByRole("radio", { name: "Wednesday, February 3, 1 case" }),
  ).toBeChecked();
  expect(getStoredCases()).toMatchObject([
    {
      procedure: "Appendectomy",
      startAt: "2027-02-03T13:30:00.000Z",
      durationMin: 90,
      orName: "OR 3",
      surgeonName: "Dr. Tanaka",
      specialty: "General",
      ownerRole: "First scrub",
      reminderMin: 30,
      members: [{ name: "Ana", role: "Circulator" }],
      status: "scheduled",
    },
  ]);
});

it("shows field errors and keeps the input", async () => {
  await renderNewCase();
  await fillField("Procedure", "Appendectomy");
  await fillField("Duration in minutes", "2");

  await pressButton("Save");

  expect(await screen.findByText("Enter the OR.")).toBeOnTheScreen();
  expect(screen.getByText("Use 5 to 1440 minutes.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Procedure")).toHaveDisplayValue("Appendectomy");
  expect(getStoredCases()).toEqual([]);
});

it("fills the procedure, surgeon and specialty from a linked card", async () => {
  await renderNewCase({ cards: [buildCard({ specialty: "General" })] });

  await pressButton(/Link a card/);
  await pressButton(/Laparoscopic cholecystectomy/);

  expect(await screen.findByLabelText("Procedure")).toHaveDisplayValue(
    "Laparoscopic cholecystectomy",
  );
  expect(screen.getByLabelText("Surgeon")).toHaveDisplayValue("Dr. Rivera");
  expect(screen.getByLabelText("Specialty")).toHaveDisplayValue("General");
});

it("offers the user's median duration for the linked card", async () => {
  const card = buildCard({ procedure: "Appendectomy" });
  const timedCase = buildCompletedCase({ cardId: card.id });
  await renderNewCase({
    cards: [card],
    cases: [timedCase],
    milestones: buildRoomMilestones(timedCase, 72),
  });
  await pressButton(/Link a card/);
  await pressButton(/Appendectomy/);

  await pressButton("Your median: 1 h 12 min (1 case)");

  expect(screen.getByLabelText("Duration in minutes")).toHaveDisplayValue("72");
});

it("offers an earlier OR and team member in one tap each", async () => {
  const members = [{ name: "Ana", role: "Circulator" }];
  await renderNewCase({ cases: [buildCase({ orName: "Cysto 1", members })] });

  await pressButton("Cysto 1");
  await pressButton("Add Ana · Circulator");

  expect(screen.getByLabelText("OR")).toHaveDisplayValue("Cysto 1");
  expect(screen.getByLabelText("Name of team member 1")).toHaveDisplayValue(
    "Ana",
  );
});

it("offers the members of the user's team", async () => {
  const { api } = await renderSchedule({
    user: { plan: "premium" },
    memberships: [buildMembership("viewer")],
  });
  setServerTeams(api, [buildTeam("viewer")]);
  await pressButton("New case");

  await pressButton(/^Add Priya Nair/);

  expect(screen.getByLabelText("Name of team member 1")).toHaveDisplayValue(
    "Priya Nair",
  );
});

it("names the overlapping case until the warning is dismissed", async () => {
  await renderNewCase({ cases: [buildCase()] });

  await fillField("OR", "or3");
  expect(
    await screen.findByText("08:00–09:30 Laparoscopic cholecystectomy"),
  ).toBeOnTheScreen();

  await pressButton("Dismiss");
  expect(screen.queryByText(/Overlap in/)).not.toBeOnTheScreen();
});

it("does not report that a new case overlaps itself", async () => {
  await renderNewCase();
  await fillRequiredFields();
  const announcements = recordAnnouncements();

  await pressButton("Save");

  await findButton(/Appendectomy/);
  expect(announcements).toEqual([]);
});

it("names the overlapping case after an edit is saved", async () => {
  await renderCaseDetail(buildCase({ orName: "OR 5" }), {
    cases: [buildCase({ procedure: "Appendectomy" })],
  });
  await selectCaseAction("Edit case");
  await fillField("OR", "OR 3");

  await pressButton("Save");

  expect(
    await screen.findByText("Saved. Overlaps Appendectomy."),
  ).toBeOnTheScreen();
});

it("offers no reminder for a completed case", async () => {
  await renderCaseDetail(buildCompletedCase());

  await selectCaseAction("Edit case");
  await screen.findByLabelText("Procedure");

  expect(screen.queryByText("Reminder")).not.toBeOnTheScreen();
});

it("asks before discarding changes", async () => {
  await renderNewCase();
  await fillRequiredFields();

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Procedure")).toHaveDisplayValue("Appendectomy");
});

it("restores the draft after a restart", async () => {
  const { services } = await renderNewCase();
  await fillRequiredFields();
  await waitFor(() =>
    expect([...services.keyValueStore.values.values()].join()).toContain(
      "Appendectomy",
    ),
  );

  await restartApp(services);
  await selectTab("Schedule");
  await pressButton("New case");

  expect(await screen.findByText("Draft restored")).toBeOnTheScreen();
  expect(screen.getByLabelText("Procedure")).toHaveDisplayValue("Appendectomy");
});

it("keeps the form when storage fails, and saves one case on retry", async () => {
  const { services } = await renderNewCase();
  await fillRequiredFields();
  const onWrite = jest.fn(() => {
    throw new Error("Disk full");
  });
  services.keyValueStore.onWrite = onWrite;

  await pressButton("Save");
  await screen.findByText(/save on this phone/);
  onWrite.mockReset();
  await pressButton("Save");

  expect(await findButton(/Appendectomy/)).toBeOnTheScreen();
  expect(getStoredCases()).toHaveLength(1);
});

it("keeps a field that synced while the editor was open", async () => {
  const surgicalCase = buildCase();
  const { api } = await renderCaseDetail(surgicalCase);
  await selectCaseAction("Edit case");
  await screen.findByLabelText("Procedure");
  api.feed.putRecords({
    cases: [{ ...surgicalCase, orName: "OR 7", version: 2 }],
  });
  await act(syncNow);

  await fillField("Procedure", "Open cholecystectomy");
  await pressButton("Save");

  expect(
    await screen.findByRole("heading", { name: "OR 7 · 08:00" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Open cholecystectomy")).toBeOnTheScreen();
});
