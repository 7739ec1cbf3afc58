import { MAX_PIN_COUNT } from '@/constants/limits';
import type { ErrorCode } from '@/types/sync';

import { formatCount } from '../text';

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  unauthorized: 'This device is no longer linked. Its pins are still here.',
  not_found: 'That device is already unlinked.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  invalid_code: "That code doesn't work. It may be mistyped, expired or replaced by a newer one.",
  already_linked: 'This device is already linked to those pins.',
  pin_limit_exceeded: `Together the devices have more than ${formatCount(MAX_PIN_COUNT, 'pin')}. Delete some and try again.`,
};

/** `errorCode` is null when the API did not answer. */
export function describeSyncFailure(errorCode: ErrorCode | null, isOnline: boolean): string {
  const message = errorCode && MESSAGES_BY_CODE[errorCode];
  if (message) return message;
  return isOnline
    ? "Sync isn't available right now. Try again in a moment."
    : "You're offline. Connect and try again.";
}
