import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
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
jest.mock("@/hooks/useHasPainted", () => ({ useHasPainted: () => true }));

setUpTests();
// The first render of a test file also loads the app's modules.
configure({ asyncUtilTimeout: 15_000 });

// Views have no size in Jest, and FlashList would mount every row of zero height.
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, 390, 100));

// An unused query is collected after five minutes, and that timer would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

function ignoreConsoleOutput(method: "error" | "warn", pattern: RegExp): void {
  const writeOutput = console[method];
  console[method] = (...values) => {
    if (!pattern.test(format(...values))) writeOutput(...values);
  };
}

// These library components update themselves from timers that a test cannot wrap.
ignoreConsoleOutput(
  "error",
  /^An update to (ForwardRef\(FlashList\)|ViewHolderCollection|BottomTabView) inside a test/,
);
