import { STORAGE_KEYS } from '@/constants/storageKeys';
import { BATCH_PIN_COUNT } from '@/lib/sync/batches';
import { selectUnsyncedPins, toWirePin } from '@/lib/sync/wireRecords';
import { ApiError } from '@/services/api/ApiError';

import { buildPin } from '../../support/builders';
import {
  type Device,
  getPinNames,
  interceptNextResponse,
  launchDevice,
  launchLinkedDevice,
  syncInOrder,
} from './launchDevice';

const HOME = { pinId: null, lat: 60.17, lon: 24.94, defaultMode: 'walk' } as const;
const pin = buildPin({ name: 'Harbour Inn', note: 'Room 12' });
let phone: Device;

beforeEach(async () => {
  phone = await launchDevice();
  await phone.pins.addPins([pin]);
});

it('restores the whole pin on both devices after delete, sync and undo', async () => {
  const tablet = await launchLinkedDevice(phone);
  const deletedPins = await phone.pins.deletePins([pin.id]);
  await syncInOrder(phone, tablet);

  await phone.pins.restorePins(deletedPins);
  await syncInOrder(phone, tablet);

  const expectedPins = [{ ...toWirePin(pin), updatedAt: expect.any(String), syncState: 'synced' }];
  expect(phone.pins.getState().pins).toMatchObject(expectedPins);
  expect(tablet.pins.getState().pins).toMatchObject(expectedPins);
});

it('keeps a note that is edited during a sync as local', async () => {
  interceptNextResponse(phone, () => phone.pins.editPin(pin.id, { note: 'Room 14' }));

  await phone.sync.syncNow();

  expect(phone.pins.getState().pins).toMatchObject([{ note: 'Room 14', syncState: 'local' }]);
});

it.each([
  ['setting', HOME, HOME],
  ['clearing', null, { deleted: true }],
])('syncs %s Home', async (_name, value, expectedRecord) => {
  await phone.quickNav.setSlot('home', { ...HOME, lat: 61 });
  const tablet = await launchLinkedDevice(phone);

  await phone.quickNav.setSlot('home', value);
  await syncInOrder(phone, tablet);

  expect(tablet.quickNav.getState().home).toMatchObject(expectedRecord);
});

it('gets a remote edit again after failing to store it', async () => {
  const tablet = await launchLinkedDevice(phone);
  await tablet.pins.editPin(pin.id, { name: 'Renamed' });
  jest.spyOn(phone.services.storage, 'writeItems').mockRejectedValueOnce(new Error('Disk full'));

  await syncInOrder(tablet, phone, phone);

  expect(getPinNames(phone)).toEqual(['Renamed']);
});

describe('with more pins than one batch', () => {
  beforeEach(() => phone.pins.addPins(Array.from({ length: BATCH_PIN_COUNT }, () => buildPin())));

  it('writes the pins once', async () => {
    const listener = jest.fn();
    phone.pins.subscribe(listener);

    await phone.sync.syncNow();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(selectUnsyncedPins(phone.pins.getState().records)).toHaveLength(0);
  });

  it('keeps the progress of the batches before a failure', async () => {
    interceptNextResponse(phone, async () => undefined).mockRejectedValueOnce(
      new ApiError('network'),
    );

    await phone.sync.syncNow();

    expect(selectUnsyncedPins(phone.pins.getState().records)).toHaveLength(1);
  });

  it('sends no further batch after sync is turned off', async () => {
    const syncRecords = interceptNextResponse(phone, () => phone.sync.setEnabled(false));

    await phone.sync.syncNow();

    expect(syncRecords).toHaveBeenCalledTimes(1);
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await phone.quickNav.setSlot('home', HOME);
    await phone.sync.syncNow();
  });

  async function restartAndSync() {
    phone = await launchDevice(phone.services);
    await phone.sync.syncNow();
  }

  function findChunkKey() {
    return [...phone.services.storage.items].find(([, text]) => text.includes(pin.id))![0];
  }

  it('gets no full snapshot while storage is intact', async () => {
    const syncRecords = jest.spyOn(phone.services.sync, 'syncRecords');

    await restartAndSync();

    await expect(syncRecords.mock.results[0]?.value).resolves.toMatchObject({
      isFullSnapshot: false,
    });
  });

  it('restores the pins of a damaged chunk', async () => {
    phone.services.storage.items.set(findChunkKey(), '{"version');

    await restartAndSync();

    expect(getPinNames(phone)).toEqual(['Harbour Inn']);
  });

  it('restores the pins of a missing chunk, even after an unsynced record was added', async () => {
    phone.services.connectivity.setOnline(false);
    const stopSyncing = phone.sync.startSyncing();
    await phone.quickNav.setSlot('work', HOME);
    await phone.sync.settings.load();
    stopSyncing();
    phone.services.connectivity.setOnline(true);
    phone.services.storage.items.delete(findChunkKey());

    await restartAndSync();

    expect(getPinNames(phone)).toEqual(['Harbour Inn']);
  });

  it('restores a missing Home', async () => {
    phone.services.storage.items.delete(STORAGE_KEYS.quickNav);

    await restartAndSync();

    expect(phone.quickNav.getState().home).toMatchObject(HOME);
  });
});
