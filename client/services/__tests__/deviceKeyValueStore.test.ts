import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceKeyValueStore } from "../deviceKeyValueStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

beforeEach(() => jest.clearAllMocks());

it("reads back the keys that were written and not removed", async () => {
  await deviceKeyValueStore.multiSet([
    ["a", "1"],
    ["b", "2"],
  ]);
  await deviceKeyValueStore.multiRemove(["a"]);

  expect(await deviceKeyValueStore.multiGet(["a", "b"])).toEqual([
    ["a", null],
    ["b", "2"],
  ]);
});

it("does not pass an empty list to multiSet", async () => {
  await deviceKeyValueStore.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
