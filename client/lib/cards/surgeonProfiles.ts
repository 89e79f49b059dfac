import { joinDetails } from "@/lib/joinDetails";
import { compareKeys } from "@/lib/searchText";

import { pickFields } from "./cardContent";
import { getCardKeys, toSurgeonKey } from "./cardKeys";
import { CARD_FIELD_LABELS, formatCardField } from "./cardLabels";
import type { Card, CardContent } from "./cardSchema";

/** The fields that describe the surgeon rather than the procedure. */
export const PROFILE_FIELDS = [
  "surgeonTitle",
  "gloveSize",
  "hand",
  "music",
] as const;

/** The fields that a surgeon's cards usually share. An edit of one is not offered to the others. */
export const PRACTICE_FIELDS = ["specialty", "facilityName"] as const;

const SURGEON_FIELDS = [...PROFILE_FIELDS, ...PRACTICE_FIELDS];

type SurgeonField = (typeof SURGEON_FIELDS)[number];

export type SurgeonProfile = Partial<Pick<CardContent, SurgeonField>>;

/** Returns the cards that are not deleted, the most recently updated first. */
export function listRecentCards(cards: ReadonlyMap<string, Card>): Card[] {
  return [...cards.values()]
    .filter((card) => card.deletedAt === null)
    .sort((first, second) => compareKeys(second.updatedAt, first.updatedAt));
}

export function filterBySurgeon(
  cards: readonly Card[],
  surgeonName: string | null,
): Card[] {
  const surgeonKey = toSurgeonKey(surgeonName);
  if (surgeonKey === "") return [];
  return cards.filter((card) => getCardKeys(card).surgeonKey === surgeonKey);
}

/** Returns the surgeon's latest value of each of `fields` that any of `recentCards` has. */
export function findSurgeonProfile(
  recentCards: readonly Card[],
  surgeonName: string | null,
  fields: readonly SurgeonField[],
): SurgeonProfile {
  const surgeonCards = filterBySurgeon(recentCards, surgeonName);
  const profile: SurgeonProfile = {};
  for (const field of fields) {
    const card = surgeonCards.find((candidate) => candidate[field] !== null);
    if (card) Object.assign(profile, pickFields(card, [field]));
  }
  return profile;
}

/** Returns the profile fields that an edit changed. A change of surgeon changes none. */
export function getProfileChanges(
  before: CardContent,
  after: CardContent,
): SurgeonProfile {
  if (toSurgeonKey(before.surgeonName) !== toSurgeonKey(after.surgeonName))
    return {};
  return pickFields(
    after,
    PROFILE_FIELDS.filter((field) => before[field] !== after[field]),
  );
}

/** Returns whether `values` already has every field that `profile` sets. */
export function matchesProfile(
  values: SurgeonProfile,
  profile: SurgeonProfile,
): boolean {
  return PROFILE_FIELDS.every(
    (field) => !(field in profile) || values[field] === profile[field],
  );
}

/** Returns "Gloves: 7.5 · Hand: Left". */
export function formatProfile(profile: SurgeonProfile): string {
  return joinDetails(
    ...SURGEON_FIELDS.filter((field) => field in profile).map(
      (field) =>
        `${CARD_FIELD_LABELS[field]}: ${formatCardField(profile, field) ?? "none"}`,
    ),
  );
}
