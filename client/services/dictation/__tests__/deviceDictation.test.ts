import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { DeviceEventEmitter, Platform } from "react-native";

import { setUpMockRecognizer, startSession } from "./mockRecognizer";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {},
}));

setUpMockRecognizer();

async function emitNativeEvent(name, event = null) {
  DeviceEventEmitter.emit(name, event);
  await jest.advanceTimersByTimeAsync(0);
}

function emitResult(transcript, isFinal) {
  return emitNativeEvent("result", { isFinal, results: [{ transcript }] });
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
    Platform.OS === "android"
      ? []
      : [[false, { notifyOthersOnDeactivation: true }]],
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
