import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createFakeSyncService } from '@/dev/fakes/createFakeSyncService';

import { launchStores } from '../../support/launchStores';

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** Copies `server`, so that a spy on one device's requests leaves the other devices alone. */
export function createDeviceServices(server = createFakeSyncService()) {
  return { ...createFakeServices(), sync: { ...server } };
}

/** Loads one device's stores without starting automatic sync. Reusing `services` is a restart. */
export async function launchDevice(services = createDeviceServices(), permissionScreenSeen = true) {
  const device = await launchStores(services);
  device.environment.startWatching();
  await device.profile.setFields({ permissionScreenSeen });
  return device;
}

export async function linkDevice(joiningDevice: Device, device: Device) {
  await joiningDevice.sync.joinCollection((await device.sync.createPairingCode()).code);
  await joiningDevice.sync.syncNow();
}

export async function launchLinkedDevice(device: Device) {
  const linkedDevice = await launchDevice(createDeviceServices(device.services.sync));
  await device.sync.syncNow();
  await linkDevice(linkedDevice, device);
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

export async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.sync.syncNow();
}
