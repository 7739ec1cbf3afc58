import { minBy } from 'es-toolkit';

import type { Detour, RouteOption, RouteSelection } from '@/types/route';

import { continuesOption, isSameOption } from './selection';

const DETOUR_THRESHOLD_SECONDS = 180;

export function selectFasterOptions(
  options: readonly RouteOption[],
  followedOption: RouteOption,
): RouteOption[] {
  return options.filter(
    ({ etaSeconds }) => followedOption.etaSeconds - etaSeconds >= DETOUR_THRESHOLD_SECONDS,
  );
}

function isDismissed(option: RouteOption, dismissedOptions: readonly RouteOption[]): boolean {
  return dismissedOptions.some(
    (dismissed) =>
      (option.via !== null && option.via === dismissed.via) || continuesOption(option, dismissed),
  );
}

/** A closure offers the fastest open route, also one that was dismissed. */
export function findDetour(
  { options, selected, isClosed }: RouteSelection,
  dismissedOptions: readonly RouteOption[],
): Detour | null {
  const candidates = isClosed
    ? options.filter((option) => !isSameOption(option, selected))
    : selectFasterOptions(options, selected).filter(
        (option) => !isDismissed(option, dismissedOptions),
      );
  const option = minBy(candidates, ({ etaSeconds }) => etaSeconds);
  if (!option) return null;
  // The difference of the rounded ETAs, so that it agrees with the two figures on the screen.
  const savedMinutes = Math.round(selected.etaSeconds / 60) - Math.round(option.etaSeconds / 60);
  return { option, savedMinutes: isClosed ? null : savedMinutes };
}
