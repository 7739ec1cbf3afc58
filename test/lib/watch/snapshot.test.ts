import { toDestination } from '@/lib/pins/records';
import { toTimestamp } from '@/lib/time';
import { MAX_OUTBOX_BATCH_SIZE } from '@/lib/watch/protocol';
import { buildWatchSnapshot, type SnapshotSource } from '@/lib/watch/snapshot';

import { buildFix, buildPin, buildPointNorth, NOW_MS } from '../../support/builders';

function buildSnapshot(overrides: Partial<SnapshotSource>) {
  return buildWatchSnapshot({
    pins: [],
    slots: [],
    trip: null,
    origin: buildFix(),
    defaultMode: 'drive',
    unitSystem: 'metric',
    acknowledgedIds: [],
    outboxError: null,
    ...overrides,
  });
}

it('lists the 10 most recent pins, latest first', () => {
  const pins = Array.from({ length: 12 }, (_, index) =>
    buildPin({ name: `${index}`, createdAt: toTimestamp(NOW_MS + index) }),
  );

  expect(
    buildSnapshot({ pins })
      .pins.map(({ name }) => name)
      .join(),
  ).toBe('11,10,9,8,7,6,5,4,3,2');
});

it('puts a used pin before a newer unused one in the summary', () => {
  const pins = [
    buildPin({ name: 'Unused', createdAt: toTimestamp(NOW_MS) }),
    buildPin({ name: 'Used', lastUsedAt: toTimestamp(NOW_MS - 1000) }),
  ];

  expect(buildSnapshot({ pins }).recentPins).toMatchObject([{ name: 'Used' }, { name: 'Unused' }]);
});

it('describes a pin by its mode and distance, without its note', () => {
  const point = buildPointNorth(210);
  const pin = buildPin({ ...point, name: 'Car', type: 'car', note: 'Level 3' });

  expect(buildSnapshot({ pins: [pin] }).pins).toEqual([
    { ...point, pinId: pin.id, name: 'Car', type: 'car', mode: 'walk', distanceText: '210 m' },
  ]);
});

it('stays under 30 KB for 10,000 pins of the longest texts', () => {
  const pins = Array.from({ length: 10_000 }, () =>
    buildPin({ name: '🚗'.repeat(60), note: '🚗'.repeat(280) }),
  );
  const destination = toDestination(pins[0]);
  const result = { route: null, failure: null, isStale: false };

  const snapshot = buildSnapshot({
    pins,
    slots: [
      { slot: 'home', destination, result },
      { slot: 'work', destination, result },
    ],
    trip: { destination, mode: 'drive', option: null, startedAtMs: NOW_MS, expiresAtMs: NOW_MS },
    acknowledgedIds: pins.slice(0, 2 * MAX_OUTBOX_BATCH_SIZE).map(({ id }) => id),
  });

  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(30_000);
});
