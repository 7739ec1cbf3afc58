import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkingService } from './LinkingService';

export function createNativeLinkingService(): LinkingService {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    watchIncomingUrls(listener) {
      function deliverUrl(url: string): void {
        Linking.clearInitialURL();
        listener(url);
      }
      // The native module holds the latest URL until it is cleared. Each listener reads it, because
      // JavaScript can outlive an Android activity, and a new activity's URL emits no event.
      const pendingUrl = Linking.getLinkingURL();
      if (pendingUrl) deliverUrl(pendingUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      return () => subscription.remove();
    },
  };
}
