import { HOUR_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';
import { SYNC_DEBOUNCE_MS } from '@/stores/sync/scheduleSyncs';

import { buildPin } from '../../support/builders';
import {
  createDeviceServices,
  getPinNames,
  interceptNextResponse,
  launchDevice,
  launchLinkedDevice,
} from './launchDevice';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function startDevice() {
  const device = await launchDevice();
  device.sync.startSyncing();
  await advanceTime();
  return device;
}

it('sends nothing before the first-run disclosure', async () => {
  const { pins, services, sync } = await launchDevice(createDeviceServices(), false);
  const registerDevice = jest.spyOn(services.sync, 'registerDevice');

  sync.startSyncing();
  await pins.addPins([buildPin()]);
  await advanceTime(HOUR_MS);

  expect(registerDevice).not.toHaveBeenCalled();
});

it('sends nothing while sync is off', async () => {
  const { pins, services, sync } = await startDevice();
  const syncRecords = jest.spyOn(services.sync, 'syncRecords');

  await sync.setEnabled(false);
  await pins.addPins([buildPin()]);
  await advanceTime(HOUR_MS);

  expect(syncRecords).not.toHaveBeenCalled();
  expect(services.sync.sockets.size).toBe(0);
});

it('sends consecutive changes in one request', async () => {
  const { pins, services } = await startDevice();
  const syncRecords = jest.spyOn(services.sync, 'syncRecords');

  await pins.addPins([buildPin()]);
  await advanceTime(SYNC_DEBOUNCE_MS - 1);
  await pins.addPins([buildPin()]);
  await advanceTime(HOUR_MS);

  expect(syncRecords.mock.calls.map(([, request]) => request.pins.length)).toEqual([2]);
});

it('sends a change that was made during a sync', async () => {
  const device = await startDevice();
  interceptNextResponse(device, () => device.pins.addPins([buildPin()]));

  await device.sync.syncNow();
  await advanceTime(SYNC_DEBOUNCE_MS);

  expect(device.pins.getState().pins).toMatchObject([{ syncState: 'synced' }]);
});

it('sends an offline change on reconnect', async () => {
  const { pins, services } = await startDevice();
  services.connectivity.setOnline(false);
  await pins.addPins([buildPin()]);
  await advanceTime(HOUR_MS);

  services.connectivity.setOnline(true);
  await advanceTime();

  expect(pins.getState().pins).toMatchObject([{ syncState: 'synced' }]);
});

it('doubles the delay after each failure, up to 5 minutes', async () => {
  const { services, sync } = await startDevice();
  const startMs = Date.now();
  const attemptSeconds: number[] = [];
  jest.spyOn(services.sync, 'syncRecords').mockImplementation(() => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return Promise.reject(new ApiError('http', 503));
  });

  await sync.syncNow();
  await advanceTime(810_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810]);
});

it('syncs the other pins and then stops when the server rejects one', async () => {
  const { pins, services } = await startDevice();
  const [rejectedPin, validPin] = [buildPin(), buildPin()];
  const { syncRecords } = services.sync;
  jest.spyOn(services.sync, 'syncRecords').mockImplementation(async (token, request) => ({
    ...(await syncRecords(token, {
      ...request,
      pins: request.pins.filter(({ id }) => id !== rejectedPin.id),
    })),
    rejectedPins: [{ id: rejectedPin.id, code: 'pin_limit_exceeded', message: '' }],
  }));

  await pins.addPins([rejectedPin, validPin]);
  await advanceTime(HOUR_MS);

  expect(pins.getState().pins).toMatchObject([{ syncState: 'local' }, { syncState: 'synced' }]);
  expect(jest.getTimerCount()).toBe(0);
});

describe('the background', () => {
  it('sends a pending change at once', async () => {
    const { pins, services } = await startDevice();
    await pins.addPins([buildPin()]);

    services.lifecycle.setForeground(false);
    await advanceTime();

    expect(pins.getState().pins).toMatchObject([{ syncState: 'synced' }]);
  });

  it('has no socket and no retry timer', async () => {
    const { pins, services } = await startDevice();
    jest.spyOn(services.sync, 'syncRecords').mockRejectedValue(new ApiError('network'));

    services.lifecycle.setForeground(false);
    await pins.addPins([buildPin()]);
    await advanceTime();

    expect([services.sync.sockets.size, jest.getTimerCount()]).toEqual([0, 0]);
  });

  it('ends with a sync', async () => {
    const { services } = await startDevice();
    const syncRecords = jest.spyOn(services.sync, 'syncRecords');
    services.lifecycle.setForeground(false);

    services.lifecycle.setForeground(true);
    await advanceTime();

    expect(syncRecords).toHaveBeenCalledTimes(1);
  });
});

describe('the WebSocket', () => {
  it('starts a sync when another device makes a change', async () => {
    const phone = await startDevice();
    const tablet = await launchLinkedDevice(phone);

    await tablet.pins.addPins([buildPin({ name: 'Gym' })]);
    await tablet.sync.syncNow();
    await advanceTime();

    expect(getPinNames(phone)).toEqual(['Gym']);
  });

  it('reconnects after a close', async () => {
    const { services } = await startDevice();
    const watchNotices = jest.spyOn(services.sync, 'watchNotices');

    services.sync.sockets.forEach((listener) => listener.onClose(false));
    await advanceTime(2000);

    expect(watchNotices).toHaveBeenCalledTimes(1);
  });

  it('turns sync off when another device deletes the synced data', async () => {
    const phone = await startDevice();
    const tablet = await launchLinkedDevice(phone);

    await tablet.sync.eraseCollection();
    await advanceTime();

    expect(phone.sync.settings.getState()).toMatchObject({
      isEnabled: false,
      tokenLoss: 'revoked',
    });
  });
});
