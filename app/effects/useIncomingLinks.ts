import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { MISSING_COORDINATES_TEXT, parsePlaceLink } from '@/lib/links/placeLinks';
import { parsePairingLink } from '@/lib/sync/codes';

import { useRootNavigation } from '../navigation/useRootNavigation';

/**
 * The only listener for incoming URLs, because only the first one gets the launch URL. A link
 * opens a form and changes no data. Other URLs, such as the development client's, are ignored.
 */
export function useIncomingLinks(): void {
  const { linking } = useServices();
  const { toasts } = useStores();
  const navigation = useRootNavigation();

  useEffect(() => {
    function openLink(url: string): void {
      const pairingLink = parsePairingLink(url);
      const placeLink = parsePlaceLink(url);
      if (pairingLink) {
        navigation.navigate('JoinDevice', pairingLink);
      } else if (placeLink?.draft) {
        const params = { draft: placeLink.draft };
        navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
      } else if (placeLink) {
        const { title, message } = MISSING_COORDINATES_TEXT;
        toasts.showToast({ message: title, detail: message, tone: 'info' });
      }
    }
    return linking.watchIncomingUrls(openLink);
  }, [linking, navigation, toasts]);
}
