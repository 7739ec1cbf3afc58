import { resolveSelection } from '@/lib/routes/selection';
import type { RouteOption, RouteResponse } from '@/types/route';

import {
  buildCachedRoute,
  buildItinerary,
  buildOption,
  buildResponse,
} from '../../support/routeBuilders';

const FOLLOWED = buildOption({ via: 'Kaivokatu' });
const OTHER = buildOption({ via: 'Unioninkatu' });

function resolveRefresh(options: RouteOption[], currentRoute: RouteResponse['currentRoute']) {
  const response = buildResponse(options, currentRoute);
  return resolveSelection(
    buildCachedRoute({ response, followedGeometry: FOLLOWED.geometry }),
    FOLLOWED,
  );
}

it('adds the remaining route when the server no longer offers it', () => {
  const remaining = { ...FOLLOWED, etaSeconds: 900 };

  const { options, selected } = resolveRefresh([OTHER], { state: 'following', remaining });

  expect(options.map(({ via }) => via)).toEqual(['Unioninkatu', 'Kaivokatu']);
  expect(selected).toBe(remaining);
});

it('lists the remaining route once when the server also offers it', () => {
  const { options } = resolveRefresh([OTHER, FOLLOWED], {
    state: 'following',
    remaining: { ...FOLLOWED },
  });

  expect(options).toHaveLength(2);
});

it('selects the best route after the driver has left the followed one', () => {
  expect(resolveRefresh([OTHER], { state: 'off_route', remaining: null }).selected.via).toBe(
    'Unioninkatu',
  );
});

it('keeps a closed route selected', () => {
  expect(resolveRefresh([OTHER], { state: 'closed', remaining: null })).toMatchObject({
    selected: FOLLOWED,
    isClosed: true,
  });
});

it('tells routes with equal instructions apart by their geometry', () => {
  const alternative = { ...FOLLOWED, geometry: OTHER.geometry };
  const route = buildCachedRoute({ response: buildResponse([FOLLOWED, alternative]) });

  expect(resolveSelection(route, { ...alternative }).selected).toBe(alternative);
});

it('recognises the chosen itinerary after its ride is delayed', () => {
  const earliest = buildItinerary();
  const chosen = earliest.alternatives[0]!;
  const legs = chosen.legs.map((leg) =>
    leg.mode === 'tram'
      ? { ...leg, departAt: '2027-01-09T09:57:00+02:00', delaySeconds: 120 }
      : leg,
  );
  const route = buildCachedRoute({ response: buildResponse([earliest, { ...chosen, legs }]) });

  expect(resolveSelection(route, chosen).selected.legs).toBe(legs);
});
