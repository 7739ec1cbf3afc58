// server/src/pinward/sync/merge.py is the server's copy of this rule.
// server/tests/sync/merge_cases.json covers both.
import { compact, maxBy } from 'es-toolkit';

import type { WirePin } from '@/types/sync';

import { isSamePoint } from '../geo';

type VersionedRecord = { updatedAt: string; deleted: boolean };

/** The later record wins. On a tie a tombstone wins, or else `serverRecord`. */
export function selectWinner<Versioned extends VersionedRecord>(
  serverRecord: Versioned | undefined,
  deviceRecord: Versioned,
): Versioned {
  if (!serverRecord) return deviceRecord;
  const differenceMs = Date.parse(deviceRecord.updatedAt) - Date.parse(serverRecord.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0 ? deviceRecord : serverRecord;
  return deviceRecord.deleted && !serverRecord.deleted ? deviceRecord : serverRecord;
}

/** The winner, with the fields that change without `updatedAt` taken from both records. */
export function mergePin(serverPin: WirePin | undefined, devicePin: WirePin): WirePin {
  if (!serverPin || serverPin.deleted || devicePin.deleted) {
    return selectWinner(serverPin, devicePin);
  }
  const winner = selectWinner(serverPin, devicePin);
  const loser = winner === serverPin ? devicePin : serverPin;
  return {
    ...winner,
    address: winner.address ?? (isSamePoint(winner, loser) ? loser.address : null),
    lastUsedAt: maxBy(compact([serverPin.lastUsedAt, devicePin.lastUsedAt]), Date.parse) ?? null,
  };
}
