import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from './AccessibilityService';

export function createNativeAccessibilityService(): AccessibilityService {
  return {
    watchScreenReader(listener) {
      void AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    // Without `queue`, iOS drops the announcement when the focus moves at the same time.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
