const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement of expo-notifications and the background mode of expo-task-manager.
 * Mods run in reverse order, so app.json must list this plugin before those two.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLocalNotificationsOnly = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};

module.exports = withLocalNotificationsOnly;
