import { z } from "zod";
import { create } from "zustand";

import { readJsonValue, writeJsonValue } from "@/storage/jsonValues";

import { getServices } from "./runtime";
import { useSessionStore } from "./sessionStore";

export const PREFERENCES_KEY = "v1/preferences";

const preferencesSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  noticeAcknowledgedUserIds: z.array(z.string()).default([]),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type Appearance = Preferences["appearance"];

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** Settings of this phone, which outlive a sign-out. */
export const usePreferenceStore = create<
  Preferences & { hasLoaded: boolean }
>()(() => ({ ...DEFAULT_PREFERENCES, hasLoaded: false }));

/** Rejects when the stored value is unreadable; the defaults then apply. */
export async function loadPreferences(): Promise<void> {
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  try {
    const preferences = await readJsonValue(
      getServices().keyValueStore,
      PREFERENCES_KEY,
      preferencesSchema,
    );
    if (preferences) usePreferenceStore.setState(preferences);
  } finally {
    usePreferenceStore.setState({ hasLoaded: true });
  }
}

async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(changes);
  const preferences = preferencesSchema.parse(usePreferenceStore.getState());
  await writeJsonValue(
    getServices().keyValueStore,
    PREFERENCES_KEY,
    preferences,
  );
}

export function setAppearance(appearance: Appearance): Promise<void> {
  return updatePreferences({ appearance });
}

export function acknowledgeNotice(userId: string): Promise<void> {
  const { noticeAcknowledgedUserIds } = usePreferenceStore.getState();
  return updatePreferences({
    noticeAcknowledgedUserIds: [...noticeAcknowledgedUserIds, userId],
  });
}

/** Returns whether the current user has seen the no-patient-data notice on this phone. */
export function useHasAcknowledgedNotice(): boolean {
  const userId = useSessionStore((state) => state.user?.id);
  return usePreferenceStore(
    (state) =>
      userId !== undefined && state.noticeAcknowledgedUserIds.includes(userId),
  );
}
