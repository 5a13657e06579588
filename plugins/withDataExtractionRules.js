const path = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/**
 * Excludes all data from cloud backup and device transfer. From Android 12 on,
 * `allowBackup="false"` does not stop a device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDataExtractionRules = (config) => {
  const configWithAttribute = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithAttribute, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);
};

module.exports = withDataExtractionRules;
