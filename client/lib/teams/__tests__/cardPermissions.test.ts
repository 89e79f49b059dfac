import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import {
  buildMembership,
  TEAMMATE_ID,
  TEST_TEAM_ID,
} from "@test/factories/teams";

import { type CardAccess, getCardPermissions } from "../cardPermissions";

const ownCard = buildCard({ teamId: TEST_TEAM_ID });
const teammateCard = buildCard({ teamId: TEST_TEAM_ID, ownerId: TEAMMATE_ID });

function buildAccess(overrides: Partial<CardAccess> = {}): CardAccess {
  return {
    userId: TEST_USER_ID,
    hasPaidPlan: true,
    memberships: [buildMembership("editor")],
    readOnlyCardIds: new Set(),
    ...overrides,
  };
}

it("gives a free user full control of a private card", () => {
  expect(
    getCardPermissions(buildCard(), buildAccess({ hasPaidPlan: false })),
  ).toEqual({
    canEdit: true,
    canDelete: true,
    canShare: true,
    canUnshare: false,
    readOnlyReason: null,
  });
});

it.each`
  role        | isOwnCard | hasPaidPlan | readOnlyReason    | canDelete | canUnshare
  ${"owner"}  | ${false}  | ${true}     | ${null}           | ${true}   | ${true}
  ${"owner"}  | ${false}  | ${false}    | ${"plan-expired"} | ${false}  | ${false}
  ${"editor"} | ${false}  | ${true}     | ${null}           | ${false}  | ${false}
  ${"editor"} | ${true}   | ${true}     | ${null}           | ${true}   | ${true}
  ${"editor"} | ${true}   | ${false}    | ${"plan-expired"} | ${false}  | ${true}
  ${"viewer"} | ${false}  | ${true}     | ${"viewer"}       | ${false}  | ${false}
  ${"viewer"} | ${false}  | ${false}    | ${"viewer"}       | ${false}  | ${false}
  ${"viewer"} | ${true}   | ${true}     | ${"viewer"}       | ${true}   | ${true}
`(
  "applies the team rules for role=$role, isOwnCard=$isOwnCard, hasPaidPlan=$hasPaidPlan",
  ({ role, isOwnCard, hasPaidPlan, ...expected }) => {
    const access = buildAccess({
      hasPaidPlan,
      memberships: [buildMembership(role)],
    });

    expect(
      getCardPermissions(isOwnCard ? ownCard : teammateCard, access),
    ).toEqual({
      ...expected,
      canEdit: expected.readOnlyReason === null,
      canShare: false,
    });
  },
);

it("makes a card read-only after the server refused an edit", () => {
  const access = buildAccess({ readOnlyCardIds: new Set([teammateCard.id]) });

  expect(getCardPermissions(teammateCard, access).readOnlyReason).toBe(
    "access-revoked",
  );
});

it("makes a former team's card read-only until its removal arrives", () => {
  expect(
    getCardPermissions(teammateCard, buildAccess({ memberships: [] }))
      .readOnlyReason,
  ).toBe("access-revoked");
});

it("keeps the user's own card editable before a new team's membership arrives", () => {
  expect(
    getCardPermissions(ownCard, buildAccess({ memberships: [] })).canEdit,
  ).toBe(true);
});

it("allows nothing on a teammate's card that was just unshared", () => {
  expect(
    getCardPermissions({ ...teammateCard, teamId: null }, buildAccess()),
  ).toMatchObject({
    canEdit: false,
    canDelete: false,
    canShare: false,
  });
});
