import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createFakeStorageService } from '@/dev/fakes/createFakeStorageService';
import { ApiError } from '@/services/api/ApiError';

import { buildPin } from '../../support/builders';
import {
  createDeviceServices,
  type Device,
  getPinNames,
  launchDevice,
  launchLinkedDevice,
  linkDevice,
} from './launchDevice';

let phone: Device;

beforeEach(async () => {
  phone = await launchDevice();
  await phone.pins.addPins([buildPin({ name: 'Hotel' })]);
  await phone.sync.syncNow();
});

async function launchUnlinkedDevice() {
  const device = await launchDevice(createDeviceServices(phone.services.sync));
  await device.pins.addPins([buildPin({ name: 'Gym' })]);
  return device;
}

async function launchRevokedDevice() {
  const device = await launchLinkedDevice(phone);
  const { devices } = await phone.sync.listDevices();
  await phone.sync.unlinkDevice(devices.find(({ isCurrent }) => !isCurrent)!);
  return device;
}

it('keeps the token out of the storage that backups include', () => {
  const [token] = phone.services.secureStorage.items.values();

  expect([...phone.services.storage.items.values()].join()).not.toContain(token!);
});

describe('a revoked token', () => {
  it('turns sync off and keeps the pins', async () => {
    const tablet = await launchRevokedDevice();

    await tablet.sync.syncNow();

    expect(tablet.sync.settings.getState()).toMatchObject({
      isEnabled: false,
      tokenLoss: 'revoked',
    });
    expect(tablet.services.secureStorage.items.size).toBe(0);
    expect(getPinNames(tablet)).toEqual(['Hotel']);
  });

  it('does not prevent joining again', async () => {
    const tablet = await launchRevokedDevice();
    await tablet.sync.setEnabled(false);

    await linkDevice(tablet, phone);

    expect(tablet.sync.settings.getState()).toMatchObject({ isEnabled: true, tokenLoss: null });
  });

  it('is not inferred from the 401 of a proxy', async () => {
    jest.spyOn(phone.services.sync, 'syncRecords').mockRejectedValue(new ApiError('http', 401));

    await phone.sync.syncNow();

    expect(phone.sync.settings.getState().isEnabled).toBe(true);
  });
});

describe('joining', () => {
  it('turns sync on and uploads the pins that were never synced', async () => {
    const tablet = await launchUnlinkedDevice();
    await tablet.sync.setEnabled(false);

    await linkDevice(tablet, phone);
    await phone.sync.syncNow();

    expect([getPinNames(phone), getPinNames(tablet)]).toEqual([
      ['Gym', 'Hotel'],
      ['Gym', 'Hotel'],
    ]);
  });

  it('keeps sync off after a wrong code', async () => {
    const tablet = await launchUnlinkedDevice();
    await tablet.sync.setEnabled(false);

    await expect(tablet.sync.joinCollection('00000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });

    expect(tablet.sync.settings.getState()).toMatchObject({
      isEnabled: false,
      lastSyncedAtMs: null,
    });
  });

  it('ignores a late 401 to the old token', async () => {
    const tablet = await launchUnlinkedDevice();
    jest.spyOn(tablet.services.sync, 'listDevices').mockImplementation(async (oldToken) => {
      await linkDevice(tablet, phone);
      return phone.services.sync.listDevices(oldToken);
    });

    await expect(tablet.sync.listDevices()).rejects.toMatchObject({ status: 401 });

    expect(tablet.sync.settings.getState().isEnabled).toBe(true);
  });
});

describe('deleting the synced data', () => {
  it('turns sync off and keeps the pins', async () => {
    await phone.sync.eraseCollection();

    expect(phone.sync.settings.getState()).toMatchObject({ isEnabled: false, tokenLoss: null });
    expect(getPinNames(phone)).toEqual(['Hotel']);
  });

  it('keeps the token after a failure, so that the user can try again', async () => {
    jest.spyOn(phone.services.sync, 'eraseCollection').mockRejectedValue(new ApiError('network'));

    await expect(phone.sync.eraseCollection()).rejects.toThrow(ApiError);

    expect(phone.services.secureStorage.items.size).toBe(1);
  });

  it('uploads every pin again once sync is turned on', async () => {
    await phone.sync.eraseCollection();

    await phone.sync.setEnabled(true);
    await phone.sync.syncNow();

    expect(getPinNames(await launchLinkedDevice(phone))).toEqual(['Hotel']);
  });
});

describe('at launch', () => {
  it('keeps sync off when its stored settings are damaged', async () => {
    await phone.sync.setEnabled(false);
    phone.services.storage.items.set(STORAGE_KEYS.sync, '{"version');

    const restartedPhone = await launchDevice(phone.services);

    expect(restartedPhone.sync.settings.getState().isEnabled).toBe(false);
  });

  it('turns sync off in a restored backup, which has no token', async () => {
    phone.services.secureStorage.items.clear();
    const restoredPhone = await launchDevice(phone.services);

    await restoredPhone.sync.syncNow();

    expect(restoredPhone.sync.settings.getState()).toMatchObject({
      isEnabled: false,
      tokenLoss: 'missing',
    });
    expect(getPinNames(restoredPhone)).toEqual(['Hotel']);
  });

  it('restores the pins after a reinstall that kept the keychain', async () => {
    const reinstalledPhone = await launchDevice({
      ...phone.services,
      storage: createFakeStorageService(),
    });

    await reinstalledPhone.sync.syncNow();

    expect(getPinNames(reinstalledPhone)).toEqual(['Hotel']);
  });

  it('keeps sync on while the keychain is locked', async () => {
    jest.spyOn(phone.services.secureStorage, 'readItem').mockRejectedValue(new Error('Locked'));
    const lockedPhone = await launchDevice(phone.services);

    await lockedPhone.sync.syncNow();

    expect(lockedPhone.sync.settings.getState()).toMatchObject({
      isEnabled: true,
      isRegistered: true,
    });
  });
});
