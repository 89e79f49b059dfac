import { ApiError } from "@/api/errors";
import { formatCount } from "@/lib/formatCount";
import { SpreadsheetError } from "@/lib/spreadsheet/spreadsheetError";
import { StorageError } from "@/storage/errors";
import { RecordNotFoundError } from "@/sync/localWrites";

const DEFAULT_MESSAGE = "Something went wrong. Try again.";
const NOT_FOUND_MESSAGE = "This is no longer available.";

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "No connection. Check your signal and try again.",
  timeout: "The server took too long to answer. Try again.",
  invalid_code: "That code isn’t right. Check it and try again.",
  expired_code: "That code has expired. Request a new one.",
  invalid_invite_code:
    "That invite code doesn’t match a team. Check it with the team’s owner.",
  team_full: "This team is full. A team can have up to 200 members.",
  team_not_found: "This team no longer exists, or you are no longer in it.",
  member_not_found: "This person is no longer in the team.",
  not_team_owner: "Only the team’s owner can do that.",
  template_not_found: "This template is no longer in the library.",
  card_not_found: "This card hasn’t synced yet. Try again in a moment.",
  not_card_owner: "Only the card’s owner can do that.",
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: "Your session has ended. Sign in again.",
  402: "This needs a Premium plan.",
  403: "You don’t have permission to do that.",
  404: NOT_FOUND_MESSAGE,
  413: "That is too large to send.",
  422: "Check what you entered and try again.",
};

/** Returns the text that tells the user what went wrong and what to do next. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getApiErrorMessage(error);
  if (error instanceof RecordNotFoundError) return NOT_FOUND_MESSAGE;
  if (error instanceof SpreadsheetError) return error.message;
  if (!(error instanceof StorageError)) return DEFAULT_MESSAGE;
  return error.operation === "write"
    ? "Couldn’t save on this phone. Free up some storage and try again."
    : "Couldn’t read saved data on this phone. Restart the app and try again.";
}

function getApiErrorMessage({
  status,
  code,
  retryAfterSeconds,
}: ApiError): string {
  const codeMessage = MESSAGES_BY_CODE[code];
  if (codeMessage || status === null) return codeMessage ?? DEFAULT_MESSAGE;
  if (status === 429) {
    const minuteCount = Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / 60));
    return `Too many attempts. Try again in ${formatCount(minuteCount, "minute")}.`;
  }
  if (status >= 500)
    return "Scrubset’s server is having trouble. Try again shortly.";
  return MESSAGES_BY_STATUS[status] ?? DEFAULT_MESSAGE;
}
