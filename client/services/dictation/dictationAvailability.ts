import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import type { DictationErrorReason } from "./types";

/** Below this API level, `requiresOnDeviceRecognition` is only a hint. */
const MIN_ANDROID_API_LEVEL = 33;

async function findAndroidModelError(
  languageTag: string,
): Promise<DictationErrorReason | null> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return "unsupported";
  const { locales, installedLocales } =
    await ExpoSpeechRecognitionModule.getSupportedLocales({});
  if (installedLocales.includes(languageTag)) return null;
  return locales.includes(languageTag) ? "model-missing" : "unsupported";
}

/** Returns why on-device recognition cannot start, or null. Prompts for the microphone if needed. */
export async function findAvailabilityError(
  languageTag: string,
): Promise<DictationErrorReason | null> {
  // Without this support, iOS ignores `requiresOnDeviceRecognition` and uses the network.
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    return "unsupported";
  }
  if (Platform.OS === "android") {
    const modelError = await findAndroidModelError(languageTag);
    if (modelError) return modelError;
  }
  const permission =
    await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return permission.granted ? null : "permission-denied";
}
