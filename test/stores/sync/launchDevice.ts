import { QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createFakeSyncService } from '@/dev/fakes/createFakeSyncService';
import { createEnvironmentStore } from '@/stores/createEnvironmentStore';
import { createProfileStore } from '@/stores/createProfileStore';
import { createQuickNavStore } from '@/stores/createQuickNavStore';
import { createPinStore } from '@/stores/pins/createPinStore';
import { createSyncStore } from '@/stores/sync/createSyncStore';

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** Copies `server`, so that a spy on one device's requests leaves the other devices alone. */
export function createDeviceServices(server = createFakeSyncService()) {
  return { ...createFakeServices(), sync: { ...server } };
}

/** Loads one device's stores without starting automatic sync. Reusing `services` is a restart. */
export async function launchDevice(services = createDeviceServices(), permissionScreenSeen = true) {
  const stores = {
    environment: createEnvironmentStore(services),
    pins: createPinStore(services.storage),
    profile: createProfileStore(services.storage, services.device),
    queryClient: new QueryClient(),
    quickNav: createQuickNavStore(services.storage),
  };
  const sync = createSyncStore({ services, ...stores });
  stores.environment.startWatching();
  await sync.load();
  await stores.profile.update((profile) => ({ ...profile, permissionScreenSeen }));
  return { ...stores, services, sync };
}

export async function launchLinkedDevice(device: Device) {
  const linkedDevice = await launchDevice(createDeviceServices(device.services.sync));
  await device.sync.syncNow();
  await linkedDevice.sync.joinCollection((await device.sync.createPairingCode()).code);
  await linkedDevice.sync.syncNow();
  return linkedDevice;
}

export function getPinNames({ pins }: Device) {
  return pins
    .getState()
    .pins.map((pin) => pin.name)
    .sort();
}

/** Runs `action` after the server has handled the next sync, before the device has the response. */
export function interceptNextResponse({ services }: Device, action: () => Promise<unknown>) {
  const { syncRecords } = services.sync;
  return jest.spyOn(services.sync, 'syncRecords').mockImplementationOnce(async (token, request) => {
    const response = await syncRecords(token, request);
    await action();
    return response;
  });
}
