import {
  addEventListener,
  configure,
  refresh,
} from "@react-native-community/netinfo";

import { createFakeAppState } from "@test/fakes/fakeAppState";

import { createDeviceConnectivity } from "../deviceConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("turns the reachability probe off", () => {
  createDeviceConnectivity(createFakeAppState());

  expect(
    jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected=%p to isOnline=%p", (isConnected, expected) => {
  (addEventListener as jest.Mock).mockImplementation((handleState) =>
    handleState({ isConnected }),
  );
  const listener = jest.fn();

  createDeviceConnectivity(createFakeAppState()).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it("reads the network state again when the app resumes", () => {
  const appState = createFakeAppState();
  createDeviceConnectivity(appState);

  appState.setIsForeground(false);
  appState.setIsForeground(true);

  expect(refresh).toHaveBeenCalledTimes(1);
});
