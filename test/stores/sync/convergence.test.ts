import { groupBy, maxBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { countUnsyncedRecords, toWirePin } from '@/lib/sync/wireRecords';
import { HOUR_MS } from '@/lib/time';

import type { Device } from './launchDevice';
import { type ActionName, type History, runHistory } from './simulation';

const PARAMETERS = { seed: 20_270_109, numRuns: Number(process.env.SYNC_HISTORY_COUNT ?? 100) };

const action = fc.oneof(
  fc.constant<ActionName>('advanceSync'),
  fc.constantFrom<ActionName>(
    'createPin',
    'editPin',
    'movePin',
    'markUsed',
    'fillAddress',
    'deletePin',
    'undoDelete',
    'setSlot',
    'setSlotToPin',
    'clearSlot',
    'dropMessage',
    'repeatRequest',
  ),
);

// Steps of 0 ms and equal clock offsets produce ties.
const step = fc.record({
  deviceIndex: fc.nat(2),
  action,
  value: fc.nat(89),
  elapsedMs: fc.constantFrom(0, 0, 1, 1000),
});

const history: fc.Arbitrary<History> = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, 1, -HOUR_MS, HOUR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(step, { maxLength: 150, size: 'max' }),
});

function checkHistories(assertResult: (result: Awaited<ReturnType<typeof runHistory>>) => void) {
  return fc.assert(
    fc.asyncProperty(history, (value) => runHistory(value).then(assertResult)),
    PARAMETERS,
  );
}

function readSyncedState({ pins, quickNav }: Device) {
  const { records } = pins.getState();
  return {
    pins: sortBy([...records.values()].map(toWirePin), ['id']),
    quickNav: quickNav.getState(),
    unsyncedCount: countUnsyncedRecords(records, quickNav.getState()),
  };
}

beforeEach(() => jest.useFakeTimers());

it('converges on three devices, with nothing left to push', () =>
  checkHistories(({ devices }) => {
    const states = devices.map(readSyncedState);

    expect(states).toEqual(devices.map(() => ({ ...states[0], unsyncedCount: 0 })));
  }));

it('keeps the latest version of every pin, so that only a delete removes one', () =>
  checkHistories(({ devices, versions }) => {
    for (const [pinId, pinVersions] of Object.entries(groupBy(versions, ({ id }) => id))) {
      const { updatedAt } = maxBy(pinVersions, (version) => Date.parse(version.updatedAt))!;
      const deleted = pinVersions.some(
        (version) => version.updatedAt === updatedAt && version.deleted,
      );

      expect(devices.map(({ pins }) => pins.getState().records.get(pinId))).toMatchObject(
        devices.map(() => ({ updatedAt, deleted })),
      );
    }
  }));
