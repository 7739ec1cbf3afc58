import { selectParkedCar, selectPreviousCar } from '@/lib/parkedCar';
import { UNKNOWN_CREATION_MS } from '@/lib/pins/creationDate';
import { HOUR_MS, toTimestamp } from '@/lib/time';

import { buildPin, NOW_MS } from '../support/builders';

function buildCar(ageHours) {
  return buildPin({ type: 'car', createdAt: toTimestamp(NOW_MS - ageHours * HOUR_MS) });
}

describe('selectParkedCar', () => {
  it('selects the newest Car pin', () => {
    const newestCar = buildCar(46);
    const hotel = buildPin({ createdAt: toTimestamp(NOW_MS) });

    expect(selectParkedCar([buildCar(47), newestCar, hotel], 0, NOW_MS)).toBe(newestCar);
  });

  it('ignores a Car pin that is 48 hours old', () => {
    expect(selectParkedCar([buildCar(48)], 0, NOW_MS)).toBeNull();
  });

  it('does not fall back to an older car after a dismissal', () => {
    expect(selectParkedCar([buildCar(1), buildCar(2)], NOW_MS - HOUR_MS, NOW_MS)).toBeNull();
  });

  it('selects a car that was saved after a dismissal', () => {
    const car = buildCar(0);

    expect(selectParkedCar([car], NOW_MS - HOUR_MS, NOW_MS)).toBe(car);
  });
});

describe('selectPreviousCar', () => {
  it('selects the newest other Car pin, of any age', () => {
    const [savedCar, previousCar] = [buildCar(0), buildCar(100)];

    expect(selectPreviousCar([buildCar(200), previousCar, savedCar], savedCar)).toBe(previousCar);
  });

  it('selects nothing when the saved pin is not a Car pin', () => {
    expect(selectPreviousCar([buildCar(1)], buildPin())).toBeNull();
  });

  it('ignores an undated imported car park', () => {
    const carPark = buildPin({ type: 'car', createdAt: toTimestamp(UNKNOWN_CREATION_MS) });

    expect(selectPreviousCar([carPark], buildCar(0))).toBeNull();
  });
});
