import { useStore } from 'zustand';

import { selectDefaultMode } from '@/lib/quickNav/slots';
import type { TravelMode } from '@/types/travel';

import { usePreference } from './usePreference';
import { useStores } from './useStores';

export function useDefaultMode(): [TravelMode, (mode: TravelMode) => void] {
  const { quickNav, toasts } = useStores();
  const [preferredMode, setPreferredMode] = usePreference('defaultMode');
  const defaultMode = useStore(quickNav, (records) => selectDefaultMode(records, preferredMode));

  function setDefaultMode(mode: TravelMode): void {
    setPreferredMode(mode);
    quickNav.setDefaultMode(mode).catch(toasts.showWriteError);
  }

  return [defaultMode, setDefaultMode];
}
