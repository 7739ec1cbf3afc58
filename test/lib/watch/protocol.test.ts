import { directionsSchema, parseWatchMessage, snapshotSchema } from '@/lib/watch/protocol';

import examples from './exampleMessages.json';

it('validates the example snapshot', () => {
  expect(snapshotSchema.parse(examples.WatchSnapshot)).toEqual(examples.WatchSnapshot);
});

it('validates the example directions', () => {
  expect(directionsSchema.parse(examples.WatchDirections)).toEqual(examples.WatchDirections);
});

it.each(['WatchOutbox', 'WatchSnapshotRequest', 'WatchDirectionsRequest'] as const)(
  'parses the example %s',
  (name) => {
    expect(parseWatchMessage(JSON.stringify(examples[name]))).toEqual(examples[name]);
  },
);

it.each([
  ['invalid JSON', '{"version":1,'],
  ['another version', '{"version":2,"kind":"snapshot"}'],
  ['a latitude out of range', '{"version":1,"kind":"snapshot","origin":{"lat":91,"lon":0}}'],
])('rejects %s', (_description, json) => {
  expect(parseWatchMessage(json)).toBeNull();
});
