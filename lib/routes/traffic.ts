import type { CongestedStretch, RouteOption, StatusText } from '@/types/route';

import { formatDuration } from '../format/duration';

const MIN_REPORTED_DELAY_SECONDS = 60;

/** "+6 min traffic"; null without live traffic or for a delay under one minute. */
export function formatTrafficDelay({ traffic }: RouteOption): string | null {
  if (!traffic || traffic.delaySeconds < MIN_REPORTED_DELAY_SECONDS) return null;
  return `+${formatDuration(traffic.delaySeconds)} traffic`;
}

/** The worst congestion between a step's maneuver and the next one. */
export function getStepCongestion(
  { steps, traffic }: RouteOption,
  stepIndex: number,
): CongestedStretch['level'] | null {
  const [step, nextStep] = steps.slice(stepIndex, stepIndex + 2);
  if (!traffic || !step || !nextStep) return null;
  const levels = traffic.stretches
    .filter(
      ({ startIndex, endIndex }) =>
        startIndex < nextStep.geometryIndex && endIndex > step.geometryIndex,
    )
    .map(({ level }) => level);
  return levels.includes('heavy') ? 'heavy' : (levels[0] ?? null);
}

export function describeTraffic(option: RouteOption): StatusText {
  if (!option.traffic) return { text: 'No live traffic data', color: 'textSecondary' };
  const delay = formatTrafficDelay(option);
  return delay
    ? { text: delay, color: 'error' }
    : { text: 'Live traffic, no delays', color: 'success' };
}
