const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the size limit of Android's AsyncStorage database, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
