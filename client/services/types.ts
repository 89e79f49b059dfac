import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { PaidPlanId, PlanStatus } from "@/lib/account/plans";
import type { Reminder } from "@/lib/cases/reminders";

import type { Dictation } from "./dictation/types";

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain on iOS and the keystore on Android. Keys must match `/^[\w.-]+$/`. */
export type SecureStore = Pick<
  KeyValueStore,
  "getItem" | "setItem" | "removeItem"
>;

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` on changes only. A system dialog over the app still counts as foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  regionCode: string | null;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** Shown above the picker and used as its accessibility label. */
  title: string;
  value: Date;
  /** Receives `value` with only its day or only its time replaced. */
  onConfirm(value: Date): void;
  onCancel(): void;
}

export type ReminderPermission = "granted" | "denied" | "undetermined";

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes the device's scheduled notifications equal to `reminders`. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (caseId: string) => void): Unsubscribe;
}

export interface PrintDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
  paperSize: "letter" | "a4";
}

export interface Printer {
  printDocument(document: PrintDocument): Promise<void>;
  sharePdf(document: PrintDocument): Promise<void>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `fileName` includes its extension. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export type PurchaseResult = "purchased" | "cancelled" | "unavailable";

/** The server owns the plan: no implementation can grant one from the phone alone. */
export interface Billing {
  getPlan(): Promise<PlanStatus>;
  /** Rejects when the purchase fails. */
  purchase(planId: PaidPlanId): Promise<PurchaseResult>;
  restore(): Promise<PlanStatus>;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  connectivity: Connectivity;
  appState: AppStateMonitor;
  haptics: Haptics;
  screenWakeLock: ScreenWakeLock;
  billing: Billing;
  dictation: Dictation;
  reminders: Reminders;
  printer: Printer;
  sharing: Sharing;
  filePicker: FilePicker;
  clipboard: Clipboard;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a random UUID. */
  createId: () => string;
  /** Deletes the app's copies of exported and imported files. */
  deleteCachedFiles: () => void;
  getLocaleSettings: () => LocaleSettings;
  /** Makes the keyboard and the native pickers follow the chosen appearance. */
  setNativeAppearance: (appearance: "system" | "light" | "dark") => void;
  openSettings: () => Promise<void>;
}
