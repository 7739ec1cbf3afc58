import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

import type { AppearanceService } from './AppearanceService';

export function createNativeAppearanceService(): AppearanceService {
  // React Native colours Android's navigation bar only when the activity is created.
  if (Platform.OS === 'android') Appearance.addChangeListener(() => NavigationBar.setStyle('auto'));

  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
