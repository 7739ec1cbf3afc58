import { noop } from 'es-toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';

import type { LifecycleService } from './LifecycleService';

export function createNativeLifecycleService(): LifecycleService {
  void SplashScreen.preventAutoHideAsync();
  return {
    watchForeground(listener) {
      // iOS reports `inactive` under a permission prompt or the app switcher; the app is visible.
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
    watchWindowFocus(listener) {
      if (Platform.OS !== 'android') return noop;
      const subscription = AppState.addEventListener('focus', listener);
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
