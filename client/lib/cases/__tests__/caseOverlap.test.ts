import { findOverlappingCases } from "@/lib/cases/caseOverlap";
import {
  formatOperatingRoom,
  UNASSIGNED_OR_NAME,
} from "@/lib/cases/operatingRoom";
import { buildCase } from "@test/factories/cases";

const existingCase = buildCase({
  startAt: "2027-01-12T08:00:00.000Z",
  durationMin: 90,
  orName: "OR 3",
});

it("finds a case that is still running at the candidate's start", () => {
  const candidate = buildCase({ startAt: "2027-01-12T09:00:00.000Z" });

  expect(findOverlappingCases(candidate, [existingCase])).toEqual([
    existingCase,
  ]);
});

it("finds an overnight case from the previous day", () => {
  const overnightCase = buildCase({
    startAt: "2027-01-11T22:00:00.000Z",
    durationMin: 660,
  });

  expect(findOverlappingCases(existingCase, [overnightCase])).toHaveLength(1);
});

it.each(["06:30", "09:30"])(
  "ignores a case that only touches one at %s",
  (time) => {
    const candidate = buildCase({ startAt: `2027-01-12T${time}:00.000Z` });

    expect(findOverlappingCases(candidate, [existingCase])).toEqual([]);
  },
);

it.each(["or3", "3", " Or  3", "OR-3"])("treats %p as OR 3", (orName) => {
  expect(
    findOverlappingCases(buildCase({ orName }), [existingCase]),
  ).toHaveLength(1);
});

it.each(["OR 30", "13", "Ortho 3"])("treats %p as another room", (orName) => {
  expect(findOverlappingCases(buildCase({ orName }), [existingCase])).toEqual(
    [],
  );
});

it("ignores the candidate itself, cancelled cases and deleted cases", () => {
  const cases = [
    existingCase,
    buildCase({ status: "cancelled" }),
    buildCase({ deletedAt: "2027-01-11T08:00:00.000Z" }),
  ];

  expect(findOverlappingCases(existingCase, cases)).toEqual([]);
});

it("ignores cases without an assigned OR", () => {
  const orName = UNASSIGNED_OR_NAME;

  expect(
    findOverlappingCases(buildCase({ orName }), [buildCase({ orName })]),
  ).toEqual([]);
});

it.each([
  ["3", "OR 3"],
  ["12b", "OR 12b"],
  ["Cysto 1", "Cysto 1"],
])("displays the room %p as %p", (orName, expected) => {
  expect(formatOperatingRoom(orName)).toBe(expected);
});
