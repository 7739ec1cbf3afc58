import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB does not hold 10,000 pins with long notes. */
const DATABASE_SIZE_MB = 64;

// expo-secure-store's own rules include shared preferences alone, which leaves the pins out of
// backups. Its values are excluded because another phone cannot decrypt them.
const BACKUP_RULES = `
  <include domain="database" path="."/>
  <include domain="sharedpref" path="."/>
  <exclude domain="sharedpref" path="SecureStore.xml"/>
`;

const XML_RESOURCES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${BACKUP_RULES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>${BACKUP_RULES}</cloud-backup>
<device-transfer>${BACKUP_RULES}</device-transfer>
</data-extraction-rules>`,
};

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      `${DATABASE_SIZE_MB}`,
    );
    return modConfig;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await writeFile(path.join(directory, `${name}.xml`), xml);
      }
      return modConfig;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupRuleFiles, withBackupAttributes]);

export default withAndroidStorage;
