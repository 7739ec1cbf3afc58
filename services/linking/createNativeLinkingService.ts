import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';

import type { LinkingService } from './LinkingService';

export function createNativeLinkingService(): LinkingService {
  const incomingUrls = createBufferedEmitter<string>();
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) incomingUrls.emit(launchUrl);
  Linking.addEventListener('url', ({ url }) => incomingUrls.emit(url));

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    watchIncomingUrls: incomingUrls.subscribe,
  };
}
