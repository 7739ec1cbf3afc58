import { Share } from 'react-native';

import type { ShareService } from './ShareService';

export function createNativeShareService(): ShareService {
  return {
    // Android discards the `url` field, so links are part of `message`.
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
