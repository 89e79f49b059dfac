import { createDeviceScreenWakeLock } from "../deviceScreenWakeLock";

const mockActiveTags = new Set<string>();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

it("keeps the screen on until the last holder releases the lock", () => {
  const wakeLock = createDeviceScreenWakeLock();
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
