import { TEST_USER_ID } from "@test/factories/cards";
import { buildTeam, buildTeamMember } from "@test/factories/teams";

import { listTeammates } from "../teamMembers";

it("lists a member of two teams once, and never the user", () => {
  expect(
    listTeammates([buildTeam("owner"), buildTeam("viewer")], TEST_USER_ID),
  ).toMatchObject([{ name: "Priya Nair", role: "Scrub nurse" }]);
});

it("sorts by name", () => {
  const members = ["Zoe", "Émile", "adam"].map((name) =>
    buildTeamMember({ userId: name, displayName: name }),
  );

  const teammates = listTeammates(
    [buildTeam("owner", { members })],
    TEST_USER_ID,
  );

  expect(teammates.map(({ name }) => name)).toEqual(["adam", "Émile", "Zoe"]);
});

it("omits a member without a name", () => {
  const members = [buildTeamMember({ displayName: "" })];

  expect(
    listTeammates([buildTeam("owner", { members })], TEST_USER_ID),
  ).toEqual([]);
});
