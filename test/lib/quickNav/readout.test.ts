import { buildQuickNavReadout } from '@/lib/quickNav/readout';
import { MINUTE_MS } from '@/lib/time';
import type { RouteResponse } from '@/types/route';

import { NOW_MS } from '../../support/builders';
import {
  buildCachedRoute,
  buildItinerary,
  buildOption,
  buildResponse,
} from '../../support/routeBuilders';

const LATER_MS = NOW_MS + 2 * MINUTE_MS;
const CONGESTED_DRIVE = buildResponse([
  buildOption({ etaSeconds: 1080, traffic: { delaySeconds: 240, ageSeconds: 30, stretches: [] } }),
]);

function buildResult(response: RouteResponse, isStale = false) {
  return { route: buildCachedRoute({ response }), failure: null, isStale };
}

it('is null while loading', () => {
  const result = { route: null, failure: null, isStale: false };

  expect(buildQuickNavReadout(result, NOW_MS)).toBeNull();
});

it('counts the arrival of a drive from now', () => {
  const result = buildResult({ ...CONGESTED_DRIVE, traffic: null });

  expect(buildQuickNavReadout(result, LATER_MS)?.detail).toBe('Arrive 10:01');
});

it("keeps the timetable's arrival for transit", () => {
  const result = buildResult(buildItinerary());

  expect(buildQuickNavReadout(result, LATER_MS)?.detail).toBe('Arrive 10:15');
});

it("names the day of tomorrow's transit arrival", () => {
  const result = buildResult(buildItinerary('2027-01-10T03:00:00Z'));

  expect(buildQuickNavReadout(result, NOW_MS)?.detail).toBe('Arrive tomorrow 05:34');
});

it('gives the traffic delay before the arrival', () => {
  expect(buildQuickNavReadout(buildResult(CONGESTED_DRIVE), NOW_MS)).toMatchObject({
    delayText: '+4 min traffic',
    detail: '09:59',
  });
});

it('gives neither delay nor arrival for a stale route', () => {
  expect(buildQuickNavReadout(buildResult(CONGESTED_DRIVE, true), LATER_MS)).toMatchObject({
    delayText: null,
    detail: 'as of 09:41',
  });
});
