import type { Heading } from '@/types/heading';
import type { Unsubscribe } from '@/types/subscription';

export type HeadingService = {
  /** Never calls `listener` on a device without a magnetometer or without location access. */
  watchHeading(listener: (heading: Heading) => void): Unsubscribe;
};
