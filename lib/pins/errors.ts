import { MAX_PIN_COUNT } from '@/constants/limits';

import { formatCount } from '../text';

export class PinLimitError extends Error {
  constructor(pinCount: number) {
    super(`pinCount must be at most ${MAX_PIN_COUNT}, got ${pinCount}`);
  }
}

export class PinNotFoundError extends Error {
  constructor(pinId: string) {
    super(`No live pin has pinId ${pinId}`);
  }
}

/** The user's text for a rejected store action. */
export function describeWriteError(error: unknown): string {
  if (error instanceof PinLimitError) {
    return `Pinward holds up to ${formatCount(MAX_PIN_COUNT, 'pin')}. Delete some to make room.`;
  }
  if (error instanceof PinNotFoundError) return 'This pin has been deleted.';
  return "Couldn't save on this phone. Check that it has free storage, then try again.";
}
