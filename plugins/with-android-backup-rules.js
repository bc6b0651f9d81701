const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// Android drops an app's whole cloud backup above 25 MB, so only the database is left in it.
const EXCLUDED_DIRECTORIES = ['photos', 'snapshots', 'imports', 'damaged-databases'];

const EXCLUSIONS = {
  exclude: EXCLUDED_DIRECTORIES.map((directory) => ({ $: { domain: 'file', path: directory } })),
};

/** XML resources by name. A transfer between devices has no quota, so it excludes nothing. */
const RESOURCES = {
  backup_rules: { 'full-backup-content': EXCLUSIONS },
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS } },
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRuleResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withRuleResources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    // Android 11 and earlier read the first attribute; Android 12 and later read the second.
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
