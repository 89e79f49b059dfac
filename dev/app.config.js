const { expo } = require("../app.json");

// Only what Metro and the browser preview read. Native builds use the root's app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, "web"],
};
