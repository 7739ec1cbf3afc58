import { existsSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';

import { dependencies } from '@/package.json';
import { PIN_TYPES } from '@/types/pin';

import { getPrebuildPath, readPrebuildFile } from './prebuild';

describe('iOS', () => {
  const infoPlist = plist.parse(readPrebuildFile('ios/Pinward/Info.plist'));

  it('declares only the usage descriptions that the app needs', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      // From expo-dev-client, whose build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never shown; App Store Connect requires it for expo-location.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has location as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('includes the pins in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  it('opens pinward links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('pinward');
  });
});

describe('Android', () => {
  const manifest = readPrebuildFile('android/app/src/main/AndroidManifest.xml');

  /** Applies Gradle's merge: the app's and the packages' permissions, less the removed ones. */
  function listMergedPermissions() {
    const libraryManifests = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
    const tags = [manifest, ...libraryManifests].join().match(/<uses-permission[^>]+>/g) ?? [];
    const getName = (tag: string) => /permission\.(\w+)"/.exec(tag)?.[1];
    const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
    return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
  }

  it('declares only the permissions that the app needs', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it.each(['pinward', 'geo'])('opens %s links', (scheme) => {
    expect(manifest).toContain(`<data android:scheme="${scheme}"/>`);
  });

  it('holds the Google Maps key from the environment', () => {
    expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="test-maps-key"');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(readPrebuildFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=64',
    );
  });

  it.each(['backup_rules', 'data_extraction_rules'])(
    'backs up the pins but not the secure store in %s',
    (name) => {
      const rules = readPrebuildFile(`android/app/src/main/res/xml/${name}.xml`);

      expect(manifest).toContain(`"@xml/${name}"`);
      expect(rules).toContain('<include domain="database" path="."/>');
      expect(rules).toContain('<exclude domain="sharedpref" path="SecureStore.xml"/>');
    },
  );

  it.each(['pin_here', 'view_pins', ...PIN_TYPES])('has the quick-action icon %s', (name) => {
    const iconPath = `android/app/src/main/res/mipmap-anydpi-v26/shortcut_${name}.xml`;

    expect(existsSync(getPrebuildPath(iconPath))).toBe(true);
  });
});
