import { buildCard, buildCardContent, toCardMap } from "@test/factories/cards";

import {
  findSurgeonProfile,
  getProfileChanges,
  listRecentCards,
  PROFILE_FIELDS,
} from "../surgeonProfiles";

it("takes each field from the surgeon's latest card that has it", () => {
  const cards = toCardMap([
    buildCard({
      updatedAt: "2027-01-01T08:00:00Z",
      gloveSize: "7",
      music: "Jazz",
    }),
    buildCard({ updatedAt: "2027-01-02T08:00:00Z", gloveSize: "7.5" }),
    buildCard({ surgeonName: "Dr. Tanaka", hand: "left" }),
  ]);

  expect(
    findSurgeonProfile(listRecentCards(cards), "rivera", PROFILE_FIELDS),
  ).toEqual({
    gloveSize: "7.5",
    music: "Jazz",
  });
});

it("does not treat cards without a surgeon as one surgeon's", () => {
  expect(
    findSurgeonProfile(
      [buildCard({ surgeonName: null, gloveSize: "7" })],
      "",
      PROFILE_FIELDS,
    ),
  ).toEqual({});
});

it("reports only the profile fields that changed", () => {
  const before = buildCardContent({ gloveSize: "7", music: "Jazz" });

  expect(
    getProfileChanges(before, { ...before, gloveSize: "8", notes: "Edited" }),
  ).toEqual({ gloveSize: "8" });
});

it("reports no change when the card moves to another surgeon", () => {
  const after = buildCardContent({ surgeonName: "Dr. Tanaka", gloveSize: "8" });

  expect(getProfileChanges(buildCardContent(), after)).toEqual({});
});
