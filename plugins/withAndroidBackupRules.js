const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// Android backs up only what is included. The device credential is in shared preferences, which
// are left out. RKStorage is AsyncStorage's database.
const includedPaths =
  '<include domain="file" path="SQLite/"/><include domain="database" path="RKStorage"/>';

const ruleFiles = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${includedPaths}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${includedPaths}</cloud-backup>
  <device-transfer>${includedPaths}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  for (const [fileName, xml] of Object.entries(ruleFiles)) {
    await fs.writeFile(path.join(outputDirectory, fileName), xml);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
