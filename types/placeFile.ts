import type { Pin, PinEdit } from './pin';

type ImportFormat = 'GPX' | 'KML' | 'KMZ' | 'GeoJSON' | 'CSV';
export type ExportFormat = 'GPX' | 'GeoJSON';

/** The texts are as the file gives them: possibly blank, and of any length. */
export type Place = PinEdit & {
  address: string;
  createdAtMs: number | null;
  /** Present only for the places of Pinward's own GeoJSON export. */
  metadata?: Pick<Pin, 'id' | 'createdAt' | 'updatedAt' | 'lastUsedAt' | 'lastTravelMode'>;
};

export const REJECTION_REASONS = [
  'no_coordinates',
  'invalid_coordinates',
  'extra_columns',
  'totals_row',
  'not_a_point',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export type RejectedEntry = { reason: RejectionReason; name: string; rowNumber?: number };

export type FileEntry = Place | RejectedEntry;

export type PlaceFile = { format: ImportFormat; entries: FileEntry[] };

export type ImportPlan = {
  format: ImportFormat;
  newPins: Pin[];
  duplicateNames: string[];
  /** The new pins whose name, note or address was cut to its limit. */
  shortenedNames: string[];
  rejectedEntries: RejectedEntry[];
};
