import { z } from "zod";

import type { Team } from "./teamSchema";

const INVITE_CODE_LENGTH = 8;
const INVITE_MESSAGE_PREFIX_PATTERN = /^[^]*, and enter /;

/** Accepts any case, spacing and punctuation, and a whole pasted `buildInviteMessage` text. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => text.replace(INVITE_MESSAGE_PREFIX_PATTERN, ""))
  .overwrite((text) => text.replace(/[^a-z0-9]/gi, "").toUpperCase())
  .length(
    INVITE_CODE_LENGTH,
    `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code.`,
  );

/** Returns "ACDE 3479". */
export function formatInviteCode(inviteCode: string): string {
  const middle = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middle)} ${inviteCode.slice(middle)}`;
}

export function buildInviteMessage({ name, inviteCode }: Team): string {
  return `Join ${name} on Scrubset. Open Account, Teams, Join a team, and enter ${formatInviteCode(inviteCode)}.`;
}
