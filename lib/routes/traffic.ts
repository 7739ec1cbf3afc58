import type { RouteOption } from '@/types/route';

import { formatDuration } from '../format/duration';

const MIN_REPORTED_DELAY_SECONDS = 60;

/** "+6 min traffic"; null without live traffic or for a delay under one minute. */
export function formatTrafficDelay({ traffic }: RouteOption): string | null {
  if (!traffic || traffic.delaySeconds < MIN_REPORTED_DELAY_SECONDS) return null;
  return `+${formatDuration(traffic.delaySeconds)} traffic`;
}
