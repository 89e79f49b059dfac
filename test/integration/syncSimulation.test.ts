import * as fc from "fast-check";

import { setUpDevServer } from "@test/server/setUpDevServer";
import { runSchedule } from "@test/sync/simulation/runSchedule";
import { scheduleArbitrary } from "@test/sync/simulation/schedules";

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 30);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const SCHEDULE_TIMEOUT_MS = 20_000;
const SHRINK_TIMEOUT_MS = 600_000;

const server = setUpDevServer();

it(
  `keeps the sync invariants in ${RUN_COUNT} random fault schedules`,
  async () => {
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (schedule) =>
        runSchedule(server.url, schedule),
      ),
      // A bias towards small values would spend many runs on almost empty schedules.
      {
        numRuns: RUN_COUNT,
        seed: SEED,
        unbiased: true,
        includeErrorInReport: true,
      },
    );
  },
  RUN_COUNT * SCHEDULE_TIMEOUT_MS + SHRINK_TIMEOUT_MS,
);
