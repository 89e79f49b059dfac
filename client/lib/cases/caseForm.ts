import { max } from "date-fns/max";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { setHours } from "date-fns/setHours";
import { subMinutes } from "date-fns/subMinutes";
import { z } from "zod";

import type { Card } from "@/lib/cards/cardSchema";

import { parseDayKey, toDayKey } from "./calendarDays";
import { DEFAULT_DURATION_MIN } from "./caseHistory";
import { getCaseInterval } from "./caseInterval";
import { type Case, type CaseDetails, caseDetailsSchema } from "./caseSchema";
import { getLinkedCardFields } from "./linkedCard";
import { UNASSIGNED_OR_NAME } from "./operatingRoom";

export const DURATION_PRESETS_MIN = [30, 45, 60, 90, 120, 180, 240];

export const COMMON_CASE_ROLES = [
  "First scrub",
  "Second scrub",
  "Circulator",
  "Primary surgeon",
  "First assist",
  "Observer",
];

const FIRST_CASE_HOUR = 8;
const START_STEP_MIN = 15;
const INTEGER_PATTERN = /^\s*\d+\s*$/;

/** The shape of the form without its rules, because a draft holds unfinished input. */
const caseFormValuesSchema = z.object({
  cardId: z.string().nullable(),
  procedure: z.string(),
  surgeonName: z.string().nullable(),
  specialty: z.string().nullable(),
  ownerRole: z.string().nullable(),
  startAt: caseDetailsSchema.shape.startAt,
  durationMin: z.string(),
  orName: z.string(),
  reminderMin: z.number().nullable(),
  members: z.array(z.object({ name: z.string(), role: z.string() })),
});

export const caseDraftSchema = z.object({
  initialValues: caseFormValuesSchema,
  values: caseFormValuesSchema,
});

export type CaseFormValues = z.infer<typeof caseFormValuesSchema>;
export type CaseDraft = z.infer<typeof caseDraftSchema>;

/** With `isPastCase`, `startAt` must not be after `getNow()`. */
export function createCaseFormSchema(
  isPastCase: boolean,
  getNow: () => Date,
): z.ZodType<CaseDetails, CaseFormValues> {
  const { durationMin, startAt } = caseDetailsSchema.shape;
  return caseDetailsSchema.extend({
    durationMin: z
      .string()
      .transform((text) => (INTEGER_PATTERN.test(text) ? Number(text) : NaN))
      .pipe(durationMin),
    startAt: startAt.refine(
      (timestamp) => !isPastCase || new Date(timestamp) <= getNow(),
      "Choose a start in the past.",
    ),
  });
}

export function toCaseFormValues(details: CaseDetails): CaseFormValues {
  return caseFormValuesSchema.parse({
    ...details,
    durationMin: String(details.durationMin),
    orName: details.orName === UNASSIGNED_OR_NAME ? "" : details.orName,
  });
}

interface NewCaseOptions {
  card?: Card;
  ownerRole?: string;
  dayKey?: string;
  isPastCase?: boolean;
  /** The cases already on `dayKey`. */
  dayCases?: readonly Case[];
}

type StartAndRoom = Pick<CaseFormValues, "startAt" | "orName">;

/** Returns the planned end and the OR of the last of `dayCases`, or 08:00 if none ends later on `dayKey`. */
function getNextStartAndRoom(
  dayKey: string,
  dayCases: readonly Case[],
): StartAndRoom {
  const getEndTime = (dayCase: Case): number => getCaseInterval(dayCase).end;
  const firstStart = setHours(parseDayKey(dayKey), FIRST_CASE_HOUR);
  const lastCase = dayCases
    .filter(({ status }) => status !== "cancelled")
    .filter((dayCase) => toDayKey(getEndTime(dayCase)) === dayKey)
    .sort((first, second) => getEndTime(first) - getEndTime(second))
    .at(-1);
  if (!lastCase) return { startAt: firstStart.toISOString(), orName: "" };
  return {
    startAt: max([firstStart, getEndTime(lastCase)]).toISOString(),
    orName: toCaseFormValues(lastCase).orName,
  };
}

function getDefaultStartAndRoom(
  { dayKey, isPastCase, dayCases = [] }: NewCaseOptions,
  now: Date,
): StartAndRoom {
  if (dayKey && dayKey !== toDayKey(now))
    return getNextStartAndRoom(dayKey, dayCases);
  const start = roundToNearestMinutes(
    isPastCase ? subMinutes(now, DEFAULT_DURATION_MIN) : now,
    { nearestTo: START_STEP_MIN, roundingMethod: "ceil" },
  );
  return { startAt: start.toISOString(), orName: "" };
}

/** A case starts at the next quarter hour today, after the last case on another day, or an hour ago if it is past. */
export function buildNewCaseValues(
  options: NewCaseOptions,
  now: Date,
): CaseFormValues {
  return {
    cardId: null,
    procedure: "",
    surgeonName: null,
    specialty: null,
    ...(options.card && getLinkedCardFields(options.card)),
    ownerRole: options.ownerRole ?? null,
    ...getDefaultStartAndRoom(options, now),
    durationMin: String(DEFAULT_DURATION_MIN),
    reminderMin: null,
    members: [],
  };
}

export function listEditedFields({
  initialValues,
  values,
}: CaseDraft): (keyof CaseFormValues)[] {
  return caseFormValuesSchema
    .keyof()
    .options.filter(
      (field) =>
        JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]),
    );
}

/** Returns the fields of `details` that `draft` edited, so a save keeps other fields that synced meanwhile. */
export function selectEditedFields(
  details: CaseDetails,
  draft: CaseDraft,
): Partial<CaseDetails> {
  return Object.fromEntries(
    listEditedFields(draft).map((field) => [field, details[field]]),
  );
}
