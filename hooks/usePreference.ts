import { useStore } from 'zustand';

import type { Preferences } from '@/types/preferences';

import { useStores } from './useStores';

/** The setter reports a failed write in a toast. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences, toasts } = useStores();
  const value = useStore(preferences, (state) => state[key]);

  function setValue(nextValue: Preferences[Key]): void {
    preferences.setFields({ [key]: nextValue }).catch(toasts.showWriteError);
  }

  return [value, setValue];
}
