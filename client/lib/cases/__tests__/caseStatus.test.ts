import { applyStatusAction, getCaseStatus } from "@/lib/cases/caseStatus";
import {
  buildCase,
  buildCompletedCase,
  buildMilestone,
} from "@test/factories/cases";

const NOW = new Date("2027-01-12T10:00:00.000Z");
const milestone = buildMilestone();

describe("getCaseStatus", () => {
  it("is in_progress after the first milestone", () => {
    expect(getCaseStatus(buildCase(), [milestone])).toBe("in_progress");
  });

  it("is scheduled after the only milestone is deleted", () => {
    const deletedMilestone = buildMilestone({ deletedAt: NOW.toISOString() });

    expect(getCaseStatus({ status: "in_progress" }, [deletedMilestone])).toBe(
      "scheduled",
    );
  });

  it.each(["completed", "cancelled"] as const)(
    "keeps %s with or without milestones",
    (status) => {
      expect(getCaseStatus({ status }, [])).toBe(status);
      expect(getCaseStatus({ status }, [milestone])).toBe(status);
    },
  );
});

describe("applyStatusAction", () => {
  it("completes a running case at the given time", () => {
    expect(
      applyStatusAction("complete", buildCase(), [milestone], NOW),
    ).toEqual({ status: "completed", completedAt: NOW.toISOString() });
  });

  it("clears completedAt on reopen", () => {
    expect(
      applyStatusAction("reopen", buildCompletedCase(), [milestone], NOW),
    ).toEqual({ status: "in_progress", completedAt: null });
  });

  it.each([
    ["cancel", "scheduled", "cancelled", []],
    ["uncancel", "cancelled", "scheduled", []],
    ["uncancel", "cancelled", "in_progress", [milestone]],
    ["reopen", "completed", "scheduled", []],
  ] as const)("%s moves %s to %s", (action, status, expected, milestones) => {
    const change = applyStatusAction(
      action,
      buildCase({ status }),
      milestones,
      NOW,
    );

    expect(change.status).toBe(expected);
  });

  it.each([
    ["complete", "scheduled", []],
    ["complete", "completed", [milestone]],
    ["complete", "cancelled", [milestone]],
    ["cancel", "in_progress", [milestone]],
    ["cancel", "completed", []],
    ["reopen", "cancelled", []],
    ["uncancel", "completed", []],
  ] as const)(
    "ignores %s when the status is %s",
    (action, status, milestones) => {
      expect(
        applyStatusAction(action, buildCase({ status }), milestones, NOW),
      ).toEqual({});
    },
  );
});
