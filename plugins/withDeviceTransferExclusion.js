const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').Mod} */
async function writeRulesFile(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return modConfig;
}

/**
 * From Android 12, `allowBackup: false` does not stop device-to-device transfer. These rules do.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDeviceTransferExclusion(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRulesFile]), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
