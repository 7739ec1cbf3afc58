import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/lib/time';
import type { Heading } from '@/types/heading';

import { useIsScreenVisible } from '../useEnvironment';
import { useServices } from '../useServices';

// Android reports no error for a missing magnetometer, so only a timeout detects it.
const HEADING_TIMEOUT_MS = 2 * SECOND_MS;

type HeadingState = { heading: Heading | null; isUnavailable: boolean };

/** Runs the sensor while the calling screen is visible. Requires location access. */
export function useHeading(): HeadingState {
  const headingService = useServices().heading;
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<HeadingState>({ heading: null, isUnavailable: false });

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(
      () => setState({ heading: null, isUnavailable: true }),
      HEADING_TIMEOUT_MS,
    );
    const stopWatching = headingService.watchHeading((heading) => {
      clearTimeout(timer);
      setState({ heading, isUnavailable: false });
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [headingService, isVisible]);

  return state;
}
