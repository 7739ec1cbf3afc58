import type { Destination } from './destination';
import type { RouteOption } from './route';
import type { TravelMode } from './travel';

/** `option` is null when the trip starts before a route has loaded. */
export type TripPlan = { destination: Destination; mode: TravelMode; option: RouteOption | null };

export type Trip = TripPlan & {
  startedAtMs: number;
  expiresAtMs: number;
  /** The detours that the driver has declined. */
  dismissedOptions: readonly RouteOption[];
};

export type Arrival = Pick<TripPlan, 'destination' | 'mode'> & { arrivedAtMs: number };
