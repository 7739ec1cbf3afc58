import * as Location from 'expo-location';

import type { Heading } from '@/types/heading';

import type { HeadingService } from './HeadingService';

const UNKNOWN_TRUE_HEADING = -1;

/** Of the levels 0 to 3. On iOS, level 2 is an error of at most 35 degrees. */
const MIN_CALIBRATED_ACCURACY = 2;

function toHeading({ trueHeading, magHeading, accuracy }: Location.LocationHeadingObject): Heading {
  const degrees = trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
  // Android adds a westerly declination without wrapping, so a valid trueHeading can be negative.
  return { degrees: (degrees + 360) % 360, needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY };
}

export function createNativeHeadingService(): HeadingService {
  return {
    watchHeading(listener) {
      const pendingSubscription = Location.watchHeadingAsync((reading) =>
        listener(toHeading(reading)),
      )
        // iOS rejects without location access, where Android reports nothing.
        .catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
  };
}
