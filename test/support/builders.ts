import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { createPin } from '@/lib/pins/records';
import type { Point, PositionFix } from '@/types/geo';
import type { Pin } from '@/types/pin';

/** 09:41 in Helsinki, the time zone of the tests. */
export const NOW_MS = Date.parse('2027-01-09T07:41:00.000Z');

const METERS_PER_LATITUDE_DEGREE = 111_195.08;

export function buildPin(overrides: Partial<Pin> = {}): Pin {
  const edit = { ...START_POINT, name: 'Harbour Inn', type: 'hotel', note: '' } as const;
  const createdAtMs = Date.parse('2027-01-06T10:00:00.000Z');
  return {
    ...createPin(crypto.randomUUID(), edit, 'Kaivokatu 3, Helsinki', createdAtMs),
    ...overrides,
  };
}

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return { ...START_POINT, accuracyMeters: 6, timestampMs: NOW_MS, ...overrides };
}

/** The point `distanceMeters` north of the fake location's start. */
export function buildPointNorth(distanceMeters: number): Point {
  return { ...START_POINT, lat: START_POINT.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}
