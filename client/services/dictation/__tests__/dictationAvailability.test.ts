import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";

import { createDeviceDictation } from "../deviceDictation";
import {
  setAndroidApiLevel,
  setUpMockRecognizer,
  startSession,
} from "./mockRecognizer";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {},
}));

setUpMockRecognizer();

async function expectRefusal(errorReason) {
  const { events } = await startSession();

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(events).toEqual([{ type: "end", errorReason }]);
}

it("requires on-device recognition in the device's locale", async () => {
  await startSession();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({
      requiresOnDeviceRecognition: true,
      lang: "en-GB",
      contextualStrings: ["Vicryl"],
    }),
  );
});

it("does not start without on-device support", async () => {
  recognizer.supportsOnDeviceRecognition = () => false;

  await expectRefusal("unsupported");
});

it("does not start without the microphone permission", async () => {
  recognizer.requestMicrophonePermissionsAsync = async () => ({
    granted: false,
  });

  await expectRefusal("permission-denied");
});

it("does not start when a check throws", async () => {
  recognizer.requestMicrophonePermissionsAsync = () =>
    Promise.reject(new Error("No activity"));

  await expectRefusal("failed");
});

if (Platform.OS === "android") {
  it("does not start below API level 33", async () => {
    setAndroidApiLevel(32);

    await expectRefusal("unsupported");
  });

  it.each([
    [["en-GB", "en-US"], "model-missing"],
    [["en-US"], "unsupported"],
  ])(
    "does not start without the locale's model, given support for %j",
    async (locales, errorReason) => {
      recognizer.getSupportedLocales = async () => ({
        locales,
        installedLocales: ["en-US"],
      });

      await expectRefusal(errorReason);
    },
  );

  it("downloads the model of the device's locale", async () => {
    await createDeviceDictation().downloadModel();

    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: "en-GB",
    });
  });
}
