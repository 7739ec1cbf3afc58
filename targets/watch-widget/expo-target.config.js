const createTargetConfig = require('../createTargetConfig');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  ...createTargetConfig(appConfig),
  type: 'watch-widget',
  name: 'PinwardWatchWidget',
  bundleIdentifier: '.watch.widget',
});
