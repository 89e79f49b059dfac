const { withAppBuildGradle } = require("expo/config-plugins");

/**
 * expo-speech-recognition passes transcripts to `Log.d`, and the `extraProguardRules` of app.json
 * remove those calls. That rule is an optimization, which the template's default rules turn off.
 */
module.exports = function withR8Optimization(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    buildFile.contents = buildFile.contents.replace(
      "proguard-android.txt",
      "proguard-android-optimize.txt",
    );
    if (!buildFile.contents.includes("proguard-android-optimize.txt")) {
      throw new Error(`${buildFile.path} names no default ProGuard file`);
    }
    return gradleConfig;
  });
};
