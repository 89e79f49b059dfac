import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process.env`. Node resets its time zone
// cache only when TZ is assigned on the original, in the main context.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext("process.env");

export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone) {
    throw new Error(`Expected time zone ${timeZone}, got ${actualTimeZone}.`);
  }
}

/** Runs each test of the enclosing `describe` block in `timeZone`. */
export function setUpTimeZone(timeZone: string): void {
  const originalTimeZone = hostEnvironment.TZ;
  beforeEach(() => setTimeZone(timeZone));
  afterEach(() => {
    if (originalTimeZone === undefined) delete hostEnvironment.TZ;
    else hostEnvironment.TZ = originalTimeZone;
  });
}

/** Converts a local "2027-01-12T08:00" to an ISO timestamp in UTC. */
export function toTimestamp(localDateTime: string): string {
  return new Date(localDateTime).toISOString();
}
