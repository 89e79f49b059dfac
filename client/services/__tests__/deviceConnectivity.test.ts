import { addEventListener, configure } from "@react-native-community/netinfo";

import { createDeviceConnectivity } from "../deviceConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("turns the reachability probe off", () => {
  createDeviceConnectivity();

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

  createDeviceConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
