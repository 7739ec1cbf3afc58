import { useStore } from 'zustand';

import { useStores } from './useStores';

export function useOnboardingStep(): 'tutorial' | 'permission' | 'complete' {
  return useStore(useStores().profile, ({ tutorialSeen, permissionScreenSeen }) => {
    if (!tutorialSeen) return 'tutorial';
    return permissionScreenSeen ? 'complete' : 'permission';
  });
}
