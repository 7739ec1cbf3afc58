// app.config.ts has registered the TypeScript loader before the plugin reads a target's config.
const { THEME_COLORS } = require('../constants/theme.ts');

const { primary, onPrimary, accent, surfaceInset, textSecondary, ...otherColors } =
  THEME_COLORS.dark;
const pinTypeColors = Object.entries(otherColors).filter(([name]) => name.startsWith('pinType'));

/** The settings that the watch app and its widget share. Colours become named asset colours. */
module.exports = function createTargetConfig(appConfig) {
  return {
    displayName: 'Pinward',
    deploymentTarget: '10.0',
    entitlements: appConfig.ios.entitlements,
    colors: {
      $accent: primary,
      $widgetBackground: surfaceInset,
      destination: accent,
      onPrimary,
      surfaceInset,
      textSecondary,
      ...Object.fromEntries(pinTypeColors),
    },
  };
};
