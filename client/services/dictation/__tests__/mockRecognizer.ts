import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { DeviceEventEmitter, Platform } from "react-native";

import { createDeviceDictation } from "../deviceDictation";

export function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

/** Gives each test a recognizer that can start. The test file must mock the module as `{}`. */
export function setUpMockRecognizer() {
  beforeEach(() => {
    jest.useFakeTimers();
    if (Platform.OS === "android") setAndroidApiLevel(33);
    Object.assign(recognizer, {
      addListener: (name, listener) =>
        DeviceEventEmitter.addListener(name, listener),
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
      supportsOnDeviceRecognition: () => true,
      getSupportedLocales: async () => ({
        locales: ["en-GB"],
        installedLocales: ["en-GB"],
      }),
      requestMicrophonePermissionsAsync: async () => ({ granted: true }),
      androidTriggerOfflineModelDownload: jest.fn(),
    });
  });

  afterEach(() => {
    DeviceEventEmitter.removeAllListeners();
    jest.useRealTimers();
  });
}

export async function startSession({
  isContinuous = false,
  dictation = createDeviceDictation(),
} = {}) {
  const events = [];
  dictation.start((event) => events.push(event), {
    isContinuous,
    contextualStrings: ["Vicryl"],
  });
  await jest.advanceTimersByTimeAsync(0);
  const getPhrases = () =>
    events.filter((event) => event.isFinal).map((event) => event.text);
  return { dictation, events, getPhrases };
}
