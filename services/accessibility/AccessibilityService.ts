import type { HostInstance } from 'react-native';

import type { Unsubscribe } from '@/types/subscription';

export type AccessibilityService = {
  /** Reports the current state and every change. */
  watchScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe;
  announceText(text: string): void;
  /** Moves the screen reader's cursor. */
  focusView(view: HostInstance): void;
};
