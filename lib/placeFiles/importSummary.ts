import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PIN_COUNT } from '@/constants/limits';
import {
  type ImportPlan,
  type RejectedEntry,
  REJECTION_REASONS,
  type RejectionReason,
} from '@/types/placeFile';

import { formatCount, formatInteger, truncateCodePoints } from '../text';

/** Entries of a file that share an outcome. */
export type EntryGroup = { title: string; explanation: string; names: string[] };

const REJECTION_TEXTS: Record<RejectionReason, Omit<EntryGroup, 'names'>> = {
  no_coordinates: {
    title: 'No coordinates',
    explanation: 'The file gives only a name, an address or a link.',
  },
  invalid_coordinates: {
    title: 'Unreadable coordinates',
    explanation: 'Latitude must be from −90 to 90 and longitude from −180 to 180.',
  },
  extra_columns: {
    title: 'More cells than the header',
    explanation: 'Put quotation marks around values that contain a comma.',
  },
  totals_row: {
    title: 'Totals',
    explanation: 'The latitude and longitude are the sums of the rows above.',
  },
  not_a_point: { title: 'Tracks, routes and areas', explanation: 'A pin marks a single point.' },
};

function formatRejectedEntry({ name, rowNumber }: RejectedEntry): string {
  const label = truncateCodePoints(name, MAX_NAME_LENGTH) || 'Unnamed';
  return rowNumber ? `Row ${rowNumber}: ${label}` : label;
}

export function groupImportableEntries(plan: ImportPlan): EntryGroup[] {
  return [
    {
      title: 'New',
      explanation: 'Will be added to your pins.',
      names: plan.newPins.map((pin) => pin.name),
    },
    {
      title: 'Shortened',
      explanation: `Added, with names cut to ${MAX_NAME_LENGTH} characters and notes to ${MAX_NOTE_LENGTH}.`,
      names: plan.shortenedNames,
    },
    {
      title: 'Duplicates',
      explanation: 'Skipped: already saved, or repeated in the file.',
      names: plan.duplicateNames,
    },
  ];
}

/** Omits the reasons that no entry has. */
export function groupRejectedEntries({ rejectedEntries }: ImportPlan): EntryGroup[] {
  return REJECTION_REASONS.map((reason) => ({
    ...REJECTION_TEXTS[reason],
    names: rejectedEntries.filter((entry) => entry.reason === reason).map(formatRejectedEntry),
  })).filter(({ names }) => names.length > 0);
}

/** Null when the new pins fit within MAX_PIN_COUNT. */
export function describePinOverflow(
  { newPins }: ImportPlan,
  storedPinCount: number,
): string | null {
  const excessCount = storedPinCount + newPins.length - MAX_PIN_COUNT;
  if (excessCount <= 0 || newPins.length === 0) return null;
  return `Pinward holds up to ${formatCount(MAX_PIN_COUNT, 'pin')}, and this would be ${formatInteger(excessCount)} too many. Delete some pins or choose a smaller file.`;
}
