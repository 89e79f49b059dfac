import { AccessibilityInfo } from "react-native";

/** Returns an array that receives each message announced to the screen reader from now on. */
export function recordAnnouncements(): string[] {
  const messages: string[] = [];
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockImplementation((message) => messages.push(message));
  return messages;
}
