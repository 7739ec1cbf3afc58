import type { Point } from './geo';
import type { TravelMode } from './travel';

export const PIN_TYPES = ['hotel', 'car', 'restaurant', 'office', 'other'] as const;
export type PinType = (typeof PIN_TYPES)[number];

export const SYNC_STATES = ['local', 'synced', 'conflict'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The fields that the user can edit. */
export type PinEdit = Point & { name: string; type: PinType; note: string };

/** Timestamps are ISO 8601 strings. Compare them with `Date.parse`, never as text. */
export type Pin = PinEdit & {
  id: string;
  address: string | null;
  createdAt: string;
  updatedAt: string;
  lastUsedAt: string | null;
  deleted: false;
  /** Device-local, as are the fields below. */
  syncState: SyncState;
  lastTravelMode: TravelMode | null;
  /** False when only a use or an address lookup made the pin `local`. */
  hasUnsyncedEdit: boolean;
  /** The unsynced edit that lost to a later edit from another device. */
  lostEdit: PinEdit | null;
};

export type PinTombstone = { id: string; updatedAt: string; deleted: true; syncState: SyncState };

export type PinRecord = Pin | PinTombstone;

/** Pins and tombstones by id. */
export type PinRecords = ReadonlyMap<string, PinRecord>;

/** Initial values of Save Pin. Without `point`, the sheet follows the current position. */
export type PinDraft = { point?: Point; name?: string; type?: PinType };

export type GeocodedAddress = { address: string | null; street: string | null };
