import type { Services } from '@/services/Services';

import type { EnvironmentStore } from '../createEnvironmentStore';
import type { ProfileStore } from '../createProfileStore';
import type { QuickNavStore } from '../createQuickNavStore';
import type { PinStore } from '../pins/createPinStore';
import type { SyncSettingsStore } from './createSyncSettingsStore';

/** What the parts of the sync store depend on. */
export type SyncContext = {
  services: Pick<Services, 'device' | 'secureStorage' | 'storage' | 'sync'>;
  environment: EnvironmentStore;
  pins: PinStore;
  profile: ProfileStore;
  quickNav: QuickNavStore;
  settings: SyncSettingsStore;
};

/** Nothing is uploaded before the first-run screen has disclosed sync. */
export function canSync({ environment, profile, settings }: SyncContext): boolean {
  return (
    settings.getState().isEnabled &&
    profile.getState().permissionScreenSeen &&
    environment.getState().isOnline
  );
}
