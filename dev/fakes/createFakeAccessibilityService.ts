import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AccessibilityService } from '@/services/accessibility/AccessibilityService';

export type FakeAccessibilityService = AccessibilityService & {
  announcements: string[];
  setScreenReaderEnabled(isEnabled: boolean): void;
};

export function createFakeAccessibilityService(): FakeAccessibilityService {
  const state = createStore(() => ({ isEnabled: false }));
  const announcements: string[] = [];
  return {
    announcements,
    announceText: (text) => announcements.push(text),
    focusView: noop,
    setScreenReaderEnabled: (isEnabled) => state.setState({ isEnabled }),
    watchScreenReader(listener) {
      listener(state.getState().isEnabled);
      return state.subscribe(({ isEnabled }) => listener(isEnabled));
    },
  };
}
