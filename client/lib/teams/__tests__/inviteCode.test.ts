import { buildTeam } from "@test/factories/teams";

import {
  buildInviteMessage,
  formatInviteCode,
  inviteCodeSchema,
} from "../inviteCode";

it.each(["ACDE3479", "acde 3479", " Acde-3479\n"])("normalizes %j", (text) => {
  expect(inviteCodeSchema.parse(text)).toBe("ACDE3479");
});

it("takes the code from a pasted invitation", () => {
  const team = { ...buildTeam("owner"), inviteCode: "ACDE3479" };

  expect(inviteCodeSchema.parse(buildInviteMessage(team))).toBe("ACDE3479");
});

it.each(["", "ACDE 347", "ACDE34799"])("rejects %j", (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

it("formats a code as two groups of four", () => {
  expect(formatInviteCode("ACDE3479")).toBe("ACDE 3479");
});
