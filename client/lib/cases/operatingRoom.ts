/** The `orName` of a case started with "Start now" before the user has named any OR. */
export const UNASSIGNED_OR_NAME = "OR not set";

const BARE_ROOM_NUMBER_PATTERN = /^\d+[a-z]?$/i;

function normalizeOperatingRoom(orName: string): string {
  return orName
    .toLowerCase()
    .replace(/\s+/g, "")
    .replace(/^or[-#]?/, "");
}

/** Compares two OR names, ignoring letter case, spacing and a leading "OR". */
export function isSameOperatingRoom(first: string, second: string): boolean {
  return (
    first !== UNASSIGNED_OR_NAME &&
    normalizeOperatingRoom(first) === normalizeOperatingRoom(second)
  );
}

/** Returns "OR 3" for a bare "3", and any other name unchanged. */
export function formatOperatingRoom(orName: string): string {
  return BARE_ROOM_NUMBER_PATTERN.test(orName) ? `OR ${orName}` : orName;
}
