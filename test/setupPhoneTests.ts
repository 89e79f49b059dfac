import "react-native-gesture-handler/jestSetup";

import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { View } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The test renderer paints no frames, so a screen mounts whole.
jest.mock("@/hooks/useAfterPaint", () => ({ useAfterPaint: (value) => value }));

setUpTests();
// The first render of a test file also loads the app's modules.
configure({ asyncUtilTimeout: 15_000 });

// Views have no size in Jest, and FlashList would mount every row of zero height.
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, 390, 100));

// The library's own cleanup first yields to the event loop, where a debounce timer would update
// the mounted app outside `act`. Its "pure" entry registers no hook, so this one runs first.
afterEach(cleanupAsync);

// use-debounce and TanStack Query leave timeouts pending after an unmount, for up to five minutes.
// Each would keep its test file's modules in memory and delay the worker's exit.
const timeouts = [];
const startTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => {
  const timeout = startTimeout(...parameters);
  timeouts.push(timeout);
  return timeout;
};
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));
