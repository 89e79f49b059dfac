type PreviewSetting = "apiUrl" | "purchaseResult" | "reminderPermission";

const KEY_PREFIX = "scrubset.dev.";

/** Reads a switch that a test, or a developer in the console, put in `localStorage`. */
export function readPreviewSetting(name: PreviewSetting): string | null {
  return localStorage.getItem(KEY_PREFIX + name);
}

/** Stores a stand-in's latest output as JSON in `localStorage`, where tests read it. */
export function recordPreviewOutput(
  name: "reminders" | "printedDocument" | "sharedText" | "settingsOpenedAt",
  value: unknown,
): void {
  localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
}
