import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode, which Pinward does not use. */
const withLocationBackgroundModeOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

export default withLocationBackgroundModeOnly;
