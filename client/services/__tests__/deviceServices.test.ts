import { setStringAsync } from "expo-clipboard";
import { setNotificationHandler } from "expo-notifications";
import { Appearance, Platform } from "react-native";

import { createFakeBilling } from "@test/fakes/fakeBilling";

import { AndroidDateTimePicker } from "../date-time-picker/AndroidDateTimePicker";
import { IosDateTimePicker } from "../date-time-picker/IosDateTimePicker";
import { createDeviceServices } from "../deviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "native-uuid" }));
// These have no permission functions, so a permission request at launch fails every test.
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {},
}));

function createServices() {
  return createDeviceServices({
    apiUrl: "https://api.example.com",
    billing: createFakeBilling(),
  });
}

beforeEach(() => jest.clearAllMocks());

it("installs the foreground notification handler at launch", () => {
  createServices();

  expect(setNotificationHandler).toHaveBeenCalledTimes(1);
});

it("provides the platform's date picker", () => {
  expect(createServices().DateTimePicker).toBe(
    Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  );
});

it("creates ids with expo-crypto, since Hermes has no global crypto", () => {
  expect(createServices().createId()).toBe("native-uuid");
});

it("writes text to the clipboard", async () => {
  await createServices().clipboard.writeText("ACDE3479");

  expect(setStringAsync).toHaveBeenCalledWith("ACDE3479");
});

it.each([
  ["system", "unspecified"],
  ["dark", "dark"],
] as const)(
  "maps the appearance %s to the color scheme %s",
  (appearance, expected) => {
    const setColorScheme = jest
      .spyOn(Appearance, "setColorScheme")
      .mockImplementation();

    createServices().setNativeAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  },
);
