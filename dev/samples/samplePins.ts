import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/lib/time';
import { PIN_TYPES } from '@/types/pin';

import { START_POINT } from '../fakes/createFakeLocationService';
import type { ScenarioPin } from '../scenario';

/** Invented places at addresses in the sample region. */
export function buildSamplePins(nowMs: number): ScenarioPin[] {
  function buildHistory(savedAgoMs: number, usedAgoMs?: number): Partial<ScenarioPin> {
    const createdAt = toTimestamp(nowMs - savedAgoMs);
    const lastUsedAt = usedAgoMs === undefined ? null : toTimestamp(nowMs - usedAgoMs);
    return { createdAt, updatedAt: createdAt, lastUsedAt };
  }

  return [
    {
      name: 'Car – Fabianinkatu',
      type: 'car',
      lat: 60.16852,
      lon: 24.94961,
      address: 'Fabianinkatu 27, Helsinki',
      note: 'Level 3, bay 214',
      ...buildHistory(42 * MINUTE_MS),
    },
    {
      name: 'Noodle Bar',
      type: 'restaurant',
      lat: 60.16785,
      lon: 24.93865,
      address: 'Yrjönkatu 26, Helsinki',
      ...buildHistory(20 * DAY_MS, DAY_MS),
    },
    {
      name: 'Harbour Inn',
      type: 'hotel',
      lat: 60.17045,
      lon: 24.9398,
      address: 'Asemanaukio 2, Helsinki',
      note: 'Room 412. Side door after 23:00, breakfast until 10:30.',
      ...buildHistory(3 * DAY_MS, 2 * HOUR_MS),
    },
    {
      name: 'Gym',
      type: 'other',
      lat: 60.17655,
      lon: 24.9462,
      address: 'Kaisaniemenranta 2, Helsinki',
      ...buildHistory(90 * DAY_MS, 6 * DAY_MS),
    },
    {
      name: 'Studio',
      type: 'office',
      slot: 'work',
      lat: 60.17235,
      lon: 24.9462,
      address: 'Mikonkatu 23, Helsinki',
      note: 'Third floor, across the courtyard',
      ...buildHistory(200 * DAY_MS, 26 * HOUR_MS),
    },
    {
      name: 'Our flat',
      type: 'other',
      slot: 'home',
      lat: 60.17535,
      lon: 24.9505,
      address: 'Unioninkatu 45, Helsinki',
      ...buildHistory(210 * DAY_MS, 5 * HOUR_MS),
    },
    {
      name: 'Café Aurora',
      type: 'restaurant',
      lat: 60.16595,
      lon: 24.94215,
      address: 'Bulevardi 6, Helsinki',
      note: 'Cinnamon buns sell out by noon',
      ...buildHistory(60 * DAY_MS, 28 * DAY_MS),
    },
    {
      name: 'Ferry pier',
      type: 'other',
      lat: 60.16705,
      lon: 24.9525,
      address: 'Eteläranta, Helsinki',
      ...buildHistory(150 * DAY_MS, 68 * DAY_MS),
    },
    {
      name: 'Print shop',
      type: 'office',
      lat: 60.16515,
      lon: 24.9386,
      address: 'Annankatu 15, Helsinki',
      ...buildHistory(12 * DAY_MS),
    },
  ];
}

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

/** An even spiral around the start position; 10,000 pins reach about 10 km. */
export function buildNumberedPins(pinCount: number): ScenarioPin[] {
  return Array.from({ length: pinCount }, (_, index) => {
    const radiusDegrees = 0.0009 * Math.sqrt(index + 1);
    const angle = index * GOLDEN_ANGLE_RADIANS;
    return {
      name: `Place ${index + 1}`,
      type: PIN_TYPES[index % PIN_TYPES.length],
      lat: START_POINT.lat + radiusDegrees * Math.sin(angle),
      // A degree of longitude is half as long as a degree of latitude in Helsinki.
      lon: START_POINT.lon + 2 * radiusDegrees * Math.cos(angle),
      address: `Sample Street ${index + 1}, Helsinki`,
    };
  });
}
