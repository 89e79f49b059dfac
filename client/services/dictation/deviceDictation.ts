import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { findAvailabilityError } from "./dictationAvailability";
import { RecognitionTask } from "./recognitionTask";
import type {
  Dictation,
  DictationErrorReason,
  DictationListener,
  DictationOptions,
} from "./types";

interface DictationSession {
  listener: DictationListener;
  options: DictationOptions;
  isStopped: boolean;
  task: RecognitionTask | null;
}

// iOS reports on-device support for the device's default locale only.
function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

async function runTasks(
  session: DictationSession,
  languageTag: string,
): Promise<DictationErrorReason | null> {
  while (!session.isStopped) {
    session.task = new RecognitionTask(session.listener);
    const errorReason = await session.task.recognizeSpeech(
      languageTag,
      session.options,
    );
    const canRestart = errorReason === null || errorReason === "no-speech";
    if (!session.options.isContinuous || !canRestart) return errorReason;
  }
  return null;
}

async function runSession(
  session: DictationSession,
): Promise<DictationErrorReason | null> {
  const languageTag = getLanguageTag();
  const availabilityError = await findAvailabilityError(languageTag);
  if (availabilityError) return availabilityError;

  const errorReason = await runTasks(session, languageTag);
  if (Platform.OS === "ios") {
    // The library leaves the audio session active, which keeps other apps' music paused.
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  }
  return errorReason;
}

export function createDeviceDictation(): Dictation {
  let currentSession: DictationSession | null = null;
  // Native events do not name their session, so sessions must not overlap.
  let sessionQueue = Promise.resolve();

  function stop(): void {
    if (!currentSession) return;
    currentSession.isStopped = true;
    currentSession.task?.stopRecognition();
  }

  function start(listener: DictationListener, options: DictationOptions): void {
    stop();
    const session = { listener, options, isStopped: false, task: null };
    currentSession = session;
    sessionQueue = sessionQueue
      .then(() => runSession(session))
      .catch(() => "failed" as const)
      .then((errorReason) => {
        if (currentSession === session) currentSession = null;
        listener({ type: "end", errorReason });
      });
  }

  async function downloadModel(): Promise<void> {
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: getLanguageTag(),
    });
  }

  return { start, stop, downloadModel };
}
