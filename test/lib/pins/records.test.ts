import { applyPinEdit, recordPinUse, selectPinMode } from '@/lib/pins/records';

import { buildPin, buildPointNorth, NOW_MS } from '../../support/builders';

it('clears the address of a moved pin', () => {
  expect(applyPinEdit(buildPin(), buildPointNorth(50), NOW_MS).address).toBeNull();
});

it('advances updatedAt by 1 ms when the clock is behind it', () => {
  const pin = buildPin({ updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(applyPinEdit(pin, { name: 'Gym' }, NOW_MS).updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

it('records a use without changing updatedAt', () => {
  const pin = buildPin({ syncState: 'synced' });

  expect(recordPinUse(pin, 'walk', NOW_MS)).toMatchObject({
    lastUsedAt: '2027-01-09T07:41:00.000Z',
    updatedAt: pin.updatedAt,
    syncState: 'local',
  });
});

it.each([
  [{ type: 'car', lastTravelMode: 'transit' }, 'transit'],
  [{ type: 'car' }, 'walk'],
  [{ type: 'hotel' }, 'drive'],
] as const)('selects for %j the mode %s', (overrides, expected) => {
  expect(selectPinMode(buildPin(overrides), 'drive')).toBe(expected);
});
