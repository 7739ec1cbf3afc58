import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { DeviceService } from '@/services/device/DeviceService';
import type { StorageService } from '@/services/storage/StorageService';
import type { DeviceProfile } from '@/types/preferences';

import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';

export type ProfileStore = PersistedStore<DeviceProfile>;

/** A new `installId` is stored with the first update, which the tutorial makes. */
export function createProfileStore(storage: StorageService, device: DeviceService): ProfileStore {
  const schema = z.object({
    installId: z.string().catch(device.createUuid()),
    tutorialSeen: z.boolean().catch(false),
    permissionScreenSeen: z.boolean().catch(false),
    batteryNoticeAck: z.boolean().catch(false),
  });
  return createPersistedStore<DeviceProfile>({
    storage,
    key: STORAGE_KEYS.profile,
    schema,
    initialState: schema.parse({}),
  });
}
