import { setImmediate } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { createPin } from '@/lib/pins/records';
import { ApiError } from '@/services/api/ApiError';
import type { Pin, PinRecord } from '@/types/pin';
import { QUICK_NAV_SLOTS } from '@/types/quickNav';

import { buildPin, NOW_MS } from '../../support/builders';
import { type Device, launchDevice, launchLinkedDevice } from './launchDevice';

/** Holds each sync request, and then its response, until a step delivers or drops it. */
function interceptNetwork({ services }: Device) {
  const { syncRecords } = services.sync;
  const sentRequests: Parameters<typeof syncRecords>[] = [];
  const messages: { deliver: () => void; drop: () => void }[] = [];
  const waitForDelivery = () =>
    new Promise<void>((deliver, reject) => {
      messages.push({ deliver, drop: () => reject(new ApiError('network')) });
    });

  services.sync.syncRecords = async (...request) => {
    sentRequests.push(request);
    await waitForDelivery();
    const response = await syncRecords(...request);
    await waitForDelivery();
    return response;
  };
  return {
    messages,
    async repeatRequest(index: number) {
      const request = selectItem(sentRequests, index);
      if (request) await syncRecords(...request);
    },
    stopIntercepting() {
      services.sync.syncRecords = syncRecords;
      messages.pop()?.drop();
    },
  };
}

function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

function createActions(device: Device) {
  const { pins, quickNav, sync } = device;
  const network = interceptNetwork(device);
  const deletedPins: Pin[] = [];
  const selectSlot = (value: number) => selectItem(QUICK_NAV_SLOTS, value)!;
  const applyToPin = (action: (pin: Pin, value: number) => Promise<unknown>) => (value: number) => {
    const pin = selectItem(pins.getState().pins, value);
    return pin && action(pin, value);
  };

  const actions = {
    createPin(value: number) {
      const edit = { name: `Pin ${value}`, type: 'other', note: '', lat: 0, lon: 0 } as const;
      return pins.addPins([createPin(crypto.randomUUID(), edit, null, Date.now())]);
    },
    editPin: applyToPin((pin, value) => pins.editPin(pin.id, { note: `Note ${value}` })),
    movePin: applyToPin((pin, value) => pins.editPin(pin.id, { lat: value % 3 })),
    markUsed: applyToPin((pin) => pins.markUsed(pin.id, 'walk')),
    fillAddress: applyToPin((pin, value) => pins.fillAddress(pin.id, pin, `Street ${value}`)),
    deletePin: applyToPin(async (pin) => deletedPins.push(...(await pins.deletePins([pin.id])))),
    undoDelete: () => pins.restorePins(deletedPins.splice(-1)),
    setSlot: (value: number) =>
      quickNav.setSlot(selectSlot(value), { pinId: null, lat: value, lon: 0, defaultMode: 'walk' }),
    setSlotToPin: applyToPin(({ id, lat, lon }, value) =>
      quickNav.setSlot(selectSlot(value), { pinId: id, lat, lon, defaultMode: 'walk' }),
    ),
    clearSlot: (value: number) => quickNav.setSlot(selectSlot(value), null),
    advanceSync: () =>
      network.messages.length > 0 ? network.messages.pop()?.deliver() : void sync.syncNow(),
    dropMessage: () => network.messages.pop()?.drop(),
    repeatRequest: network.repeatRequest,
  };
  return { actions, network };
}

export type ActionName = keyof ReturnType<typeof createActions>['actions'];

export type History = {
  clockOffsetsMs: number[];
  steps: { deviceIndex: number; action: ActionName; value: number; elapsedMs: number }[];
};

/**
 * Runs `history` on three linked devices that share one pin, then syncs them on a reliable network.
 * `versions` has every record that any device has held.
 */
export async function runHistory({ clockOffsetsMs, steps }: History) {
  let nowMs = NOW_MS;
  jest.setSystemTime(nowMs);
  const phone = await launchDevice();
  await phone.pins.addPins([buildPin({ address: null })]);
  const devices = [phone, await launchLinkedDevice(phone), await launchLinkedDevice(phone)];
  const controllers = devices.map(createActions);
  const versions = new Set<PinRecord>(phone.pins.getState().pins);
  for (const { pins } of devices) {
    pins.subscribe(({ records }) => records.forEach((record) => versions.add(record)));
  }

  for (const { deviceIndex, action, value, elapsedMs } of steps) {
    nowMs += elapsedMs;
    jest.setSystemTime(nowMs + clockOffsetsMs[deviceIndex]!);
    await controllers[deviceIndex]!.actions[action](value);
    await setImmediate();
  }

  controllers.forEach(({ network }) => network.stopIntercepting());
  // Two rounds push and merge the pins, a third pushes the slots that followed, and the last pulls.
  for (const device of range(4).flatMap(() => devices)) await device.sync.syncNow();
  return { devices, versions: [...versions] };
}
