import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { toDestination } from '@/lib/pins/records';
import { toTimestamp } from '@/lib/time';
import type { WatchMessage } from '@/lib/watch/protocol';
import { connectWatch } from '@/stores/watch/connectWatch';

import { buildPin, buildPointNorth, NOW_MS } from '../../support/builders';
import { launchStores } from '../../support/launchStores';

const PIN = buildPin(buildPointNorth(800));
const PLACE = { ...toDestination(PIN), mode: 'walk', distanceText: null } as const;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

function waitForSnapshot() {
  return jest.advanceTimersByTimeAsync(1000);
}

async function createPhone() {
  const { services, ...stores } = await launchStores();
  return { ...services, watch: services.watch!, stores };
}

async function createConnectedPhone(pins = [PIN]) {
  const phone = await createPhone();
  await phone.stores.pins.addPins(pins);
  connectWatch(phone.watch, phone.stores);
  return phone;
}

describe('the snapshot', () => {
  it('is sent on open', async () => {
    const { watch } = await createConnectedPhone();

    await waitForSnapshot();

    expect(watch.state.getState().snapshot?.pins).toMatchObject([{ name: 'Harbour Inn' }]);
  });

  it('follows a rename', async () => {
    const { watch, stores } = await createConnectedPhone();
    await waitForSnapshot();

    await stores.pins.editPin(PIN.id, { name: 'Gym' });
    await waitForSnapshot();

    expect(watch.state.getState().snapshot?.pins).toMatchObject([{ name: 'Gym' }]);
  });

  it('carries the active trip', async () => {
    const { watch, stores } = await createConnectedPhone();

    await stores.trip.startTrip(
      { destination: toDestination(PIN), mode: 'walk', option: null },
      false,
    );
    await waitForSnapshot();

    expect(watch.state.getState().snapshot?.trip?.place).toEqual(PLACE);
  });

  it('gains the ETA of Home and its time after the watch app opens', async () => {
    const { watch, stores } = await createConnectedPhone();
    await stores.quickNav.setSlot('home', {
      ...buildPointNorth(5000),
      pinId: null,
      defaultMode: 'drive',
    });

    await watch.requestSnapshot(START_POINT);
    await waitForSnapshot();

    expect(watch.state.getState().snapshot?.slots[0].eta).toMatchObject({
      spokenText: '18 minutes',
      fetchedAtMs: NOW_MS,
      staleAtMs: NOW_MS + 600_000,
    });
  });
});

describe('a pin saved on the watch', () => {
  it('arrives once, with its original time, when it is delivered twice an hour later', async () => {
    const { watch, stores } = await createConnectedPhone([]);
    watch.setReachable(false);
    watch.savePin('car', START_POINT);
    await jest.advanceTimersByTimeAsync(3_600_000);

    watch.setReachable(true);
    await waitForSnapshot();

    expect(stores.pins.getState().pins).toMatchObject([
      { name: 'Car – Fabianinkatu', createdAt: toTimestamp(NOW_MS) },
    ]);
  });

  it('arrives when it was sent before the app listened', async () => {
    const { watch, stores } = await createPhone();
    watch.savePin('hotel', START_POINT);

    connectWatch(watch, stores);
    await waitForSnapshot();

    expect(stores.pins.getState().pins).toMatchObject([{ type: 'hotel' }]);
  });

  it('leaves the outbox after it is stored', async () => {
    const { watch } = await createConnectedPhone();

    watch.savePin('car', START_POINT);
    await waitForSnapshot();

    expect(watch.state.getState().savedPins).toEqual([]);
  });

  it("stays in the outbox, with the cause, when the phone's write fails", async () => {
    const { watch, storage } = await createConnectedPhone();
    storage.setFailure('write');

    watch.savePin('car', START_POINT);
    await waitForSnapshot();

    expect(watch.state.getState()).toMatchObject({
      savedPins: [{ type: 'car' }],
      snapshot: { outboxError: expect.stringContaining("Couldn't save") },
    });
  });
});

describe('directions', () => {
  it("start at the watch's position", async () => {
    const { watch, routing } = await createConnectedPhone();

    await watch.requestDirections(PLACE, buildPointNorth(100));

    expect(routing.routeRequests).toEqual([
      { from: buildPointNorth(100), to: buildPointNorth(800), mode: 'walk' },
    ]);
  });

  it('list the steps of a walk up to the arrival', async () => {
    const { watch } = await createConnectedPhone();

    const { steps } = await watch.requestDirections(PLACE, START_POINT);

    expect(steps.at(-1)?.symbol).toBe('flag.fill');
  });

  it('list the line, the time and the stop of a transit leg', async () => {
    const { watch } = await createConnectedPhone();

    const { steps } = await watch.requestDirections({ ...PLACE, mode: 'transit' }, START_POINT);

    expect(steps).toContainEqual({
      symbol: 'tram.fill',
      title: expect.stringMatching(/^Tram 4 to \w+/),
      detail: expect.stringMatching(/^\d\d:\d\d from \w+/),
    });
  });

  it('name the cause of a failure', async () => {
    const { watch, routing } = await createConnectedPhone();
    routing.setMode('empty-transit');

    const directions = await watch.requestDirections({ ...PLACE, mode: 'transit' }, START_POINT);

    expect(directions).toMatchObject({ eta: null, failure: 'No transit route found' });
  });
});

it('sets lastUsedAt for a start on the watch', async () => {
  const { watch, stores } = await createConnectedPhone();

  watch.markUsed(PLACE);
  await waitForSnapshot();

  expect(stores.pins.getState().pins).toMatchObject([{ lastUsedAt: toTimestamp(NOW_MS) }]);
});

it('asks for an update in reply to another protocol version', async () => {
  const { watch } = await createConnectedPhone();

  const reply = await watch.sendMessage({
    version: 2,
    kind: 'snapshot',
  } as unknown as WatchMessage);

  expect(reply).toContain('Update Pinward');
});
