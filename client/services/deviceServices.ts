import { getStringAsync, setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { Appearance, Linking, Platform } from "react-native";

import { deleteCachedFiles } from "./cachedFiles";
import { AndroidDateTimePicker } from "./date-time-picker/AndroidDateTimePicker";
import { IosDateTimePicker } from "./date-time-picker/IosDateTimePicker";
import { deviceAppState } from "./deviceAppState";
import { createDeviceConnectivity } from "./deviceConnectivity";
import { deviceFilePicker } from "./deviceFilePicker";
import { deviceHaptics } from "./deviceHaptics";
import { deviceKeyValueStore } from "./deviceKeyValueStore";
import { createCachedLocaleReader } from "./deviceLocaleSettings";
import { devicePrinter } from "./devicePrinter";
import { createDeviceReminders } from "./deviceReminders";
import { createDeviceScreenWakeLock } from "./deviceScreenWakeLock";
import { deviceSecureStore } from "./deviceSecureStore";
import { deviceSharing } from "./deviceSharing";
import { createDeviceDictation } from "./dictation/deviceDictation";
import type { Services } from "./types";

export function createDeviceServices({
  apiUrl,
  billing,
}: Pick<Services, "apiUrl" | "billing">): Services {
  return {
    apiUrl,
    billing,
    keyValueStore: deviceKeyValueStore,
    secureStore: deviceSecureStore,
    connectivity: createDeviceConnectivity(deviceAppState),
    appState: deviceAppState,
    haptics: deviceHaptics,
    screenWakeLock: createDeviceScreenWakeLock(),
    dictation: createDeviceDictation(),
    reminders: createDeviceReminders(),
    printer: devicePrinter,
    sharing: deviceSharing,
    filePicker: deviceFilePicker,
    clipboard: {
      readText: () => getStringAsync(),
      async writeText(text) {
        await setStringAsync(text);
      },
    },
    DateTimePicker:
      Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
    createId: randomUUID,
    deleteCachedFiles,
    getLocaleSettings: createCachedLocaleReader(deviceAppState),
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
    openSettings: () => Linking.openSettings(),
  };
}
