import "./preview.css";

import { AccessibilityInfo, TextInput } from "react-native";

import { deviceAppState } from "@/services/deviceAppState";
import { createCachedLocaleReader } from "@/services/deviceLocaleSettings";
import type { Services } from "@/services/types";

import { getDevApiUrl } from "../apiUrl";
import { browserBilling } from "./browserBilling";
import { browserConnectivity } from "./browserConnectivity";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserDictation } from "./browserDictation";
import { browserFilePicker } from "./browserFilePicker";
import { browserPrinter } from "./browserPrinter";
import { browserReminders } from "./browserReminders";
import { browserSecureStore } from "./browserSecureStore";
import { browserSharing } from "./browserSharing";
import { createIndexedDbStore } from "./indexedDbStore";
import { readPreviewSetting, recordPreviewOutput } from "./previewSettings";

function doNothing(): void {}

/** Ignores the date picker's input, which is a plain DOM element and not a `TextInput`. */
function findFocusedTextInput(): Element | null {
  const input = document.querySelector("input:focus, textarea:focus");
  return input && "measureLayout" in input ? input : null;
}

export function createBrowserServices(): Services {
  // react-native-web defines neither of these functions.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: findFocusedTextInput,
  });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: doNothing,
  });

  return {
    apiUrl: readPreviewSetting("apiUrl") ?? getDevApiUrl(location.hostname),
    keyValueStore: createIndexedDbStore(),
    secureStore: browserSecureStore,
    connectivity: browserConnectivity,
    appState: deviceAppState,
    haptics: {
      playSelection: doNothing,
      playSuccess: doNothing,
      playWarning: doNothing,
    },
    screenWakeLock: { acquire: () => doNothing },
    billing: browserBilling,
    dictation: createBrowserDictation(),
    reminders: browserReminders,
    printer: browserPrinter,
    sharing: browserSharing,
    filePicker: browserFilePicker,
    clipboard: {
      readText: async () => navigator.clipboard.readText(),
      writeText: async (text) => navigator.clipboard.writeText(text),
    },
    DateTimePicker: BrowserDateTimePicker,
    createId: () => crypto.randomUUID(),
    deleteCachedFiles: doNothing,
    getLocaleSettings: createCachedLocaleReader(deviceAppState),
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === "system" ? "light dark" : appearance;
    },
    openSettings: async () =>
      recordPreviewOutput("settingsOpenedAt", new Date()),
  };
}
