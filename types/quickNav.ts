import type { Point } from './geo';
import type { SyncState } from './pin';
import type { TravelMode } from './travel';

export const QUICK_NAV_SLOTS = ['home', 'work'] as const;
export type QuickNavSlot = (typeof QUICK_NAV_SLOTS)[number];

type QuickNavMetadata = { slot: QuickNavSlot; updatedAt: string; syncState: SyncState };

export type QuickNavSetting = QuickNavMetadata &
  Point & { pinId: string | null; defaultMode: TravelMode; deleted: false };

export type QuickNavRecord = QuickNavSetting | (QuickNavMetadata & { deleted: true });

/** A slot is null until it is first set, and a tombstone after it is cleared. */
export type QuickNavRecords = Record<QuickNavSlot, QuickNavRecord | null>;
