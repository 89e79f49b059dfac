const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Reminders are local, but expo-notifications always adds the push entitlement.
 * List this plugin before that one: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
};
