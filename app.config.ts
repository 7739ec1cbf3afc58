// Lets this file import other TypeScript files: https://docs.expo.dev/guides/typescript/
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEME_COLORS } from './constants/theme';
import { version } from './package.json';
import { PIN_TYPES } from './types/pin';

const applicationId = process.env.APPLICATION_ID || 'app.pinward';
const buildNumber = process.env.BUILD_NUMBER || '1';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const androidShortcutIcons = Object.fromEntries(
  ['pin_here', 'view_pins', ...PIN_TYPES].map((name) => [
    `shortcut_${name}`,
    {
      foregroundImage: `./assets/shortcuts/shortcut_${name}.png`,
      backgroundColor: THEME_COLORS.light.background,
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Pinward',
  slug: 'pinward',
  scheme: 'pinward',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: THEME_COLORS.light.primary,
  icon: './assets/icon.png',
  extra: { hasGoogleMapsKey: googleMapsApiKey !== undefined },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${applicationId}`] },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // expo-task-manager delivers locations through a persisted job, which throws without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template and libraries declare these. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
    ],
  },
  plugins: [
    './plugins/withAndroidStorage.ts',
    './plugins/withLocationBackgroundModeOnly.ts',
    '@bacons/apple-targets',
    // An app that is built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pinward attaches the screenshot that you choose to your feedback.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pinward uses your location to save where you are and to guide you back.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'Pinward does not read your motion or fitness activity.',
        // An active trip continues in the background under the "while using the app" permission.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-quick-actions', { androidIcons: androidShortcutIcons }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: THEME_COLORS.light.primary,
        dark: { image: './assets/splash.png', backgroundColor: THEME_COLORS.dark.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
