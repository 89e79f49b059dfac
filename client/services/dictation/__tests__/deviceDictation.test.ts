import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { DeviceEventEmitter, Platform } from "react-native";

import { createDeviceDictation } from "../deviceDictation";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {},
}));

const isAndroid = Platform.OS === "android";

function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

async function emitNativeEvent(name, event = null) {
  DeviceEventEmitter.emit(name, event);
  await jest.advanceTimersByTimeAsync(0);
}

function emitResult(transcript, isFinal) {
  return emitNativeEvent("result", { isFinal, results: [{ transcript }] });
}

async function startSession({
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

async function expectRefusal(errorReason) {
  const { events } = await startSession();

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(events).toEqual([{ type: "end", errorReason }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  if (isAndroid) setAndroidApiLevel(33);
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

if (isAndroid) {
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

it("does not start when stopped during the permission prompt", async () => {
  let resolvePermission;
  recognizer.requestMicrophonePermissionsAsync = () =>
    new Promise((resolve) => (resolvePermission = resolve));
  const { dictation, events } = await startSession();

  dictation.stop();
  resolvePermission({ granted: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(events).toEqual([{ type: "end", errorReason: null }]);
});

it("reports each final segment once", async () => {
  const { dictation, getPhrases } = await startSession({ isContinuous: true });

  await emitResult("bone", false);
  await emitResult("bone wax", true);
  await emitResult(" bone wax", true);
  dictation.stop();
  await emitNativeEvent("result", { isFinal: true, results: [] });
  await emitNativeEvent("end");

  expect(getPhrases()).toEqual(["bone wax", "bone wax"]);
});

it("ignores a final result that stop repeats", async () => {
  const { dictation, getPhrases } = await startSession({ isContinuous: true });

  await emitResult("bone wax", true);
  dictation.stop();
  await emitResult(" bone wax", true);
  await emitNativeEvent("end");

  expect(getPhrases()).toEqual(["bone wax"]);
});

it("deactivates the iOS audio session only after the last task", async () => {
  const { dictation } = await startSession({ isContinuous: true });

  await emitNativeEvent("end");
  dictation.stop();
  await emitNativeEvent("end");

  expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(
    isAndroid ? [] : [[false, { notifyOthersOnDeactivation: true }]],
  );
});

it("finalizes a phrase after a pause and restarts on the device", async () => {
  const { getPhrases } = await startSession({ isContinuous: true });
  recognizer.stop.mockImplementation(() => DeviceEventEmitter.emit("end"));

  await emitResult("bone wax", false);
  await jest.advanceTimersByTimeAsync(1500);

  expect(getPhrases()).toEqual(["bone wax"]);
  expect(
    recognizer.start.mock.calls.map(
      ([options]) => options.requiresOnDeviceRecognition,
    ),
  ).toEqual([true, true]);
});

it("keeps a continuous session open through silence", async () => {
  const { events } = await startSession({ isContinuous: true });

  await emitNativeEvent("error", { error: "no-speech" });
  await emitNativeEvent("end");

  expect(events).toEqual([]);
  expect(recognizer.start).toHaveBeenCalledTimes(2);
});

it.each([
  ["interrupted", "interrupted"],
  ["speech-timeout", "no-speech"],
  ["not-allowed", "permission-denied"],
  ["language-not-supported", "unsupported"],
  ["busy", "failed"],
])(
  "keeps the interim text and maps the error %s to %s",
  async (error, errorReason) => {
    const { events } = await startSession();

    await emitResult("arms tucked", false);
    await emitNativeEvent("error", { error });
    await emitNativeEvent("end");

    expect(events.slice(-2)).toEqual([
      { type: "text", text: "arms tucked", isFinal: true },
      { type: "end", errorReason },
    ]);
  },
);

it("aborts a recognizer that does not answer stop", async () => {
  const { dictation } = await startSession();

  dictation.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

it("ends the session after an error that has no end event", async () => {
  const { events } = await startSession();
  recognizer.abort.mockImplementation(() => {
    DeviceEventEmitter.emit("error", { error: "aborted" });
    DeviceEventEmitter.emit("end");
  });

  await emitNativeEvent("error", { error: "not-allowed" });
  await jest.advanceTimersByTimeAsync(1000);

  expect(events).toEqual([{ type: "end", errorReason: "permission-denied" }]);
});

it("delivers a late result to the session that heard it", async () => {
  const first = await startSession();
  const second = await startSession({ dictation: first.dictation });

  await emitResult("first field", true);
  await emitNativeEvent("end");
  await emitResult("second field", true);

  expect([first.getPhrases(), second.getPhrases()]).toEqual([
    ["first field"],
    ["second field"],
  ]);
});
