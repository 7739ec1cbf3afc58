import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useCachedRoute } from '@/hooks/directions/useCachedRoute';
import type { Directions } from '@/hooks/directions/useDirections';
import { formatDuration } from '@/lib/format/duration';
import type { RouteOption } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { TravelModePicker } from '../ui/TravelModePicker';

type Props = { directions: Directions; onChange: (mode: TravelMode) => void };

/** The other modes are requested after the shown one has loaded, so that they never delay it. */
function useCurrentOption(directions: Directions, mode: TravelMode): RouteOption | undefined {
  const { destination, selection } = directions;
  const isShownMode = mode === directions.mode;
  const isLoaded = selection !== null && !directions.isStale;
  const hasAnswer = isLoaded || directions.failure !== null;
  const { route, isStale } = useCachedRoute(
    { destination, mode },
    { isEnabled: hasAnswer && !isShownMode },
  );
  if (isShownMode) return isLoaded && !selection.isClosed ? selection.selected : undefined;
  return isStale ? undefined : route?.response;
}

export function EtaModePicker({ directions, onChange }: Props): ReactElement {
  const options = {
    drive: useCurrentOption(directions, 'drive'),
    transit: useCurrentOption(directions, 'transit'),
    walk: useCurrentOption(directions, 'walk'),
  };
  const etaTexts = mapValues(options, (option) => option && formatDuration(option.etaSeconds));
  return <TravelModePicker value={directions.mode} onChange={onChange} etaTexts={etaTexts} />;
}
