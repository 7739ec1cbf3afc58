// server/tests/sync/test_merge.py runs the same cases against the server's copy of the rule.
import { readFileSync } from 'node:fs';

import { mergePin, selectWinner } from '@/lib/sync/merge';
import type { WirePin, WireQuickNav } from '@/types/sync';

type Fields = { deleted?: boolean };
type Suite<Wire> = {
  live: Wire;
  tombstone: Wire;
  cases: { name: string; server: Fields | null; device: Fields; expected: Fields }[];
};

const suites: { pins: Suite<WirePin>; quickNav: Suite<WireQuickNav> } = JSON.parse(
  readFileSync('server/tests/sync/merge_cases.json', 'utf8'),
);

function defineCases<Wire>(
  suite: Suite<Wire>,
  merge: (server: Wire | undefined, device: Wire) => Wire,
) {
  const buildRecord = (fields: Fields) => ({
    ...(fields.deleted ? suite.tombstone : suite.live),
    ...fields,
  });

  it.each(suite.cases)('$name', ({ server, device, expected }) => {
    const merged = merge(server ? buildRecord(server) : undefined, buildRecord(device));

    expect(merged).toEqual(buildRecord(expected));
  });
}

describe('pins', () => defineCases(suites.pins, mergePin));
describe('QuickNav slots', () => defineCases(suites.quickNav, selectWinner));
