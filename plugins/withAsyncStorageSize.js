const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** The default is 6 MB, and an imported file can have 50 MB. */
const DATABASE_SIZE_MB = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

module.exports = withAsyncStorageSize;
