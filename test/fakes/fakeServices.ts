import { randomUUID } from "node:crypto";

import type { LocaleSettings, Services } from "@/services/types";

import { createFakeAppState } from "./fakeAppState";
import { createFakeBilling } from "./fakeBilling";
import { createFakeClipboard } from "./fakeClipboard";
import { createFakeConnectivity } from "./fakeConnectivity";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createScriptedDictation } from "./fakeDictation";
import { createFakeFilePicker } from "./fakeFilePicker";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";
import { createFakePrinter } from "./fakePrinter";
import { createFakeReminders } from "./fakeReminders";
import { createFakeScreenWakeLock } from "./fakeScreenWakeLock";
import { createFakeSharing } from "./fakeSharing";

function createDefaultFakes() {
  return {
    apiUrl: "http://127.0.0.1",
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    connectivity: createFakeConnectivity(),
    appState: createFakeAppState(),
    haptics: createFakeHaptics(),
    screenWakeLock: createFakeScreenWakeLock(),
    billing: createFakeBilling(),
    dictation: createScriptedDictation(),
    reminders: createFakeReminders(),
    printer: createFakePrinter(),
    sharing: createFakeSharing(),
    filePicker: createFakeFilePicker(),
    clipboard: createFakeClipboard(),
    DateTimePicker: FakeDateTimePicker,
    createId: (): string => randomUUID(),
    getLocaleSettings: (): LocaleSettings => ({
      languageTag: "en-US",
      uses24HourClock: true,
      firstWeekday: 0,
      regionCode: "US",
    }),
    openSettings: async (): Promise<void> => undefined,
  } satisfies Partial<Services>;
}

export type FakeServices = ReturnType<typeof createDefaultFakes> & Services;

/** Without an `httpAdapter` in `overrides`, every request fails before it reaches the network. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    ...createDefaultFakes(),
    deleteCachedFiles: () => undefined,
    setNativeAppearance: () => undefined,
    httpAdapter: (request) =>
      Promise.reject(new Error(`No httpAdapter was given for ${request.url}`)),
    ...overrides,
  };
}
