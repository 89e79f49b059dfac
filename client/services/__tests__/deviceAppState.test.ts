import { AppState, type AppStateStatus } from "react-native";

import { deviceAppState } from "../deviceAppState";

function collectReports(states: AppStateStatus[]) {
  const reports: boolean[] = [];
  deviceAppState.subscribe((isForeground) => reports.push(isForeground));
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  states.forEach((state) => emitState?.(state));
  return reports;
}

it("reports going to the background and resuming once each", () => {
  expect(
    collectReports(["inactive", "background", "inactive", "active"]),
  ).toEqual([false, true]);
});

it("reports nothing for a system dialog", () => {
  expect(collectReports(["inactive", "active"])).toEqual([]);
});
