const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Naming any file leaves out all the others, so the device's id, calendar and entitlements never reach another phone.
const includes = (indent) =>
  ['mmkv/progress', 'mmkv/progress.crc'].map((file) => `${indent}<include domain="file" path="${file}" />`).join('\n');

/** By resource name. Android 11 and earlier read the first, and later versions the second. */
const RULES = {
  progress_backup_rules: `<full-backup-content>
${includes('  ')}
</full-backup-content>`,
  progress_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
${includes('    ')}
  </cloud-backup>
  <device-transfer>
${includes('    ')}
  </device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const folder = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        await writeFile(path.join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);

/** Enrols the player's progress, and nothing else, in Android's Auto Backup and device transfer. */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/progress_backup_rules',
      'android:dataExtractionRules': '@xml/progress_extraction_rules',
    });
    return modConfig;
  });
