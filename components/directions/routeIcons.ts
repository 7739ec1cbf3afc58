import type { LegMode, Maneuver, RouteFailure } from '@/types/route';

import type { IconName } from '../ui/Icon';

export const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'arrow-up',
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  sharp_left: 'arrow-bottom-left',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  sharp_right: 'arrow-bottom-right',
  u_turn_left: 'arrow-u-down-left',
  u_turn_right: 'arrow-u-down-right',
  keep_left: 'arrow-top-left',
  keep_right: 'arrow-top-right',
  ramp_left: 'arrow-top-left',
  ramp_right: 'arrow-top-right',
  merge: 'call-merge',
  // The direction of rotation depends on the country, so this icon shows none.
  roundabout: 'circle-double',
  roundabout_exit: 'arrow-up-circle-outline',
  ferry: 'ferry',
  stairs: 'stairs',
  elevator: 'elevator-passenger-outline',
  arrive: 'flag-checkered',
};

export const LEG_MODE_ICONS: Record<LegMode, IconName> = {
  walk: 'walk',
  subway: 'subway-variant',
  tram: 'tram',
  bus: 'bus',
  train: 'train',
  ferry: 'ferry',
  other: 'transit-connection-variant',
};

export const FAILURE_ICONS: Record<RouteFailure, IconName> = {
  offline: 'cloud-off-outline',
  timeout: 'timer-sand',
  unavailable: 'cloud-alert-outline',
  refused: 'alert-circle-outline',
  outside_coverage: 'map-marker-question-outline',
  no_route: 'sign-direction-remove',
  no_transit_data: 'timetable',
  no_transit_route: 'bus-alert',
  no_location: 'map-marker-off-outline',
};
