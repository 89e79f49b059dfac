import { execFileSync } from "node:child_process";

const { android, ios } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
)._internal.modResults;

function getAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
  const elements: { $: Record<string, string> }[] =
    android.manifest.manifest["uses-permission"];
  return elements
    .filter((element) => (element.$["tools:node"] === "remove") === isBlocked)
    .map((element) => element.$["android:name"])
    .sort();
}

describe("Android", () => {
  it("declares only the permissions that features use", () => {
    expect(getAndroidPermissions({ isBlocked: false })).toEqual([
      "android.permission.INTERNET",
      "android.permission.RECORD_AUDIO",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  it("blocks the storage, overlay, biometric, push and install referrer permissions that libraries add", () => {
    expect(getAndroidPermissions({ isBlocked: true })).toEqual([
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ]);
  });

  it.each([
    ["AsyncStorage_db_size_in_MB", "512"],
    ["android.enableMinifyInReleaseBuilds", "true"],
  ])("sets the Gradle property %s to %s", (key, value) => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key,
      value,
    });
  });

  it("keeps app data out of cloud backups", () => {
    expect(
      android.manifest.manifest.application[0].$["android:allowBackup"],
    ).toBe("false");
  });
});

describe("iOS", () => {
  it("has usage descriptions for dictation only", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    expect(usageKeys.sort()).toEqual([
      // expo-dev-client adds this key and removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSSpeechRecognitionUsageDescription",
    ]);
  });

  it("has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("does not allow arbitrary HTTP loads", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
      false,
    );
  });
});
