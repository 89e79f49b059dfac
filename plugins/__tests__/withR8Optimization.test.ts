import withR8Optimization from "../withR8Optimization";

async function applyPlugin(contents: string) {
  const config = withR8Optimization({ name: "Scrubset", slug: "scrubset" });
  const { modResults } = await config.mods.android.appBuildGradle({
    ...config,
    modRequest: {},
    modResults: { path: "android/app/build.gradle", contents },
  });
  return modResults.contents;
}

it.each(["proguard-android.txt", "proguard-android-optimize.txt"])(
  "selects the optimizing rules when the build file names %s",
  async (fileName) => {
    expect(await applyPlugin(`getDefaultProguardFile("${fileName}")`)).toBe(
      'getDefaultProguardFile("proguard-android-optimize.txt")',
    );
  },
);

it("throws when the build file names no default rules", async () => {
  await expect(applyPlugin("android {}")).rejects.toThrow(
    "names no default ProGuard file",
  );
});
