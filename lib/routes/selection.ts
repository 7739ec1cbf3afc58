import { isEqual } from 'es-toolkit';

import type { CachedRoute, RouteOption, RouteSelection } from '@/types/route';

import { SECOND_MS } from '../time';
import { selectRides } from '../transit/itinerary';

/** What identifies an option across refreshes: its rides' scheduled times, or its turns. */
function getSignature(option: RouteOption): string[] {
  const rides = selectRides(option).map(
    ({ lineName, departAt, delaySeconds }) =>
      `${lineName} ${Date.parse(departAt) - (delaySeconds ?? 0) * SECOND_MS}`,
  );
  // The first and last instructions depend on the origin's and the destination's side of the road.
  return [...rides, ...option.steps.slice(1, -1).map(({ instruction }) => instruction)];
}

export function isSameOption(first: RouteOption, second: RouteOption): boolean {
  return isEqual(getSignature(first), getSignature(second));
}

/** Whether `option` is `earlierOption`, or what remains of it after some of its turns. */
export function continuesOption(option: RouteOption, earlierOption: RouteOption): boolean {
  const signature = getSignature(option);
  return isEqual(signature, getSignature(earlierOption).slice(-signature.length));
}

/** Finds `followedOption`, which may come from an earlier response, or else selects the best. */
export function resolveSelection(
  { response, followedGeometry }: CachedRoute,
  followedOption: RouteOption | null,
): RouteSelection {
  const options: RouteOption[] = [response, ...response.alternatives];
  const remaining = response.currentRoute?.remaining;
  const offeredRemaining = options.find(
    (option) =>
      remaining && (option.geometry === remaining.geometry || isSameOption(option, remaining)),
  );
  if (remaining && !offeredRemaining) options.push(remaining);
  if (!followedOption) return { options, selected: response, isClosed: false };

  if (followedOption.geometry === followedGeometry) {
    if (remaining) return { options, selected: offeredRemaining ?? remaining, isClosed: false };
    if (response.currentRoute?.state === 'closed') {
      return { options, selected: followedOption, isClosed: true };
    }
  }
  // Routes along unnamed paths can have the same instructions, so the geometry decides first.
  const matches = options.filter((option) => isSameOption(option, followedOption));
  const selected =
    matches.find(({ geometry }) => geometry === followedOption.geometry) ??
    matches[0] ??
    options.find((option) => continuesOption(option, followedOption)) ??
    response;
  return { options, selected, isClosed: false };
}

/** A selection without alternatives. */
export function buildFixedSelection(option: RouteOption): RouteSelection {
  return { options: [option], selected: option, isClosed: false };
}
