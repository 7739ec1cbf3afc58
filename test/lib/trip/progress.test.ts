import { MINUTE_MS } from '@/lib/time';
import { describeGuidance } from '@/lib/trip/guidance';
import { getTripProgress } from '@/lib/trip/progress';

import { buildPointNorth, NOW_MS } from '../../support/builders';
import { buildItinerary, buildOption } from '../../support/routeBuilders';

it.each([
  [-200, { stepIndex: 0, metersToManeuver: 400, remainingSeconds: 600 }],
  [100, { stepIndex: 1, metersToManeuver: 300, remainingSeconds: 525 }],
  [600, { stepIndex: 2, metersToManeuver: 200, remainingSeconds: 150 }],
  [830, { stepIndex: 2, metersToManeuver: 0, remainingSeconds: 0 }],
])('measures the progress %d m along an 800 m route', (distanceMeters, expectedProgress) => {
  expect(getTripProgress(buildOption(), buildPointNorth(distanceMeters), NOW_MS)).toEqual(
    expectedProgress,
  );
});

it('has no progress 100 m beside the route', () => {
  expect(
    getTripProgress(buildOption(), { ...buildPointNorth(300), lon: 24.9421 }, NOW_MS),
  ).toBeNull();
});

it.each([
  [0, 'Walk to Lasipalatsi', 'Leave at 09:43'],
  [3, 'Walk to Lasipalatsi', 'Be there by 09:45'],
  [5, 'Tram 4 to Kauppatori', 'Get off at 09:53'],
  [13, 'Ferry 19 from Kauppatori', 'Departs 09:58'],
  [33, 'Walk to your destination', 'Be there by 10:15'],
])('guides minute %d of an itinerary with "%s, %s"', (minutes, instruction, detail) => {
  const nowMs = NOW_MS + minutes * MINUTE_MS;
  const progress = getTripProgress(buildItinerary(), null, nowMs)!;

  expect(describeGuidance(buildItinerary(), progress, 'metric', nowMs)).toEqual({
    instruction,
    detail,
  });
});

it("has no progress after an itinerary's arrival time", () => {
  expect(getTripProgress(buildItinerary(), null, NOW_MS + 35 * MINUTE_MS)).toBeNull();
});
