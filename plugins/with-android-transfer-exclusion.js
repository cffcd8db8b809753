const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` stops cloud backups but not a transfer to another phone. */
module.exports = function withAndroidTransferExclusion(config) {
  return withRulesFile(withRulesAttribute(config));
};

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
      });
      return modConfig;
    },
  ]);
}
