import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { RouteResponse } from '@/types/route';

import { renderDirections } from '../../support/directions';
import { advanceTime, performAction, pressControl } from '../../support/renderApp';
import { buildOption, buildResponse } from '../../support/routeBuilders';
import { getMapProps } from '../../support/TestMapView';

const REFRESH_MS = 2 * MINUTE_MS + SECOND_MS;
const USUAL = buildOption({ via: 'Kaivokatu', etaSeconds: 480 });
const DETOUR = buildOption({ via: 'Unioninkatu', etaSeconds: 600 });
const CONGESTED_RESPONSE = buildResponse([DETOUR], {
  state: 'following',
  remaining: {
    ...USUAL,
    etaSeconds: 840,
    traffic: { delaySeconds: 360, ageSeconds: 5, stretches: [] },
  },
});
const CLOSED_RESPONSE = buildResponse([DETOUR], { state: 'closed', remaining: null });

async function renderRefreshedDrive(refreshResponse: RouteResponse) {
  const getRoute = jest.fn().mockResolvedValue(buildResponse([USUAL, DETOUR]));
  await renderDirections('Drive', ({ routing }) => (routing.getRoute = getRoute));
  getRoute.mockResolvedValue(refreshResponse);
  await advanceTime(REFRESH_MS);
  return getRoute;
}

it('sends the followed route every 2 minutes', async () => {
  const getRoute = await renderRefreshedDrive(CONGESTED_RESPONSE);

  await advanceTime(REFRESH_MS);

  const requests = getRoute.mock.calls.flat().filter(({ mode }) => mode === 'drive');
  const { geometry } = USUAL;
  expect(requests.map(({ currentRoute }) => currentRoute)).toEqual([
    undefined,
    { geometry },
    { geometry },
  ]);
});

it('stays on the congested route and offers the faster one', async () => {
  await renderRefreshedDrive(CONGESTED_RESPONSE);

  expect(screen.getByText('+6 min traffic')).toBeVisible();
  expect(screen.getByText('Turn left onto Kaivokatu')).toBeVisible();
  expect(screen.getByLabelText('4 minutes faster, via Unioninkatu')).toBeVisible();
});

it('changes the route on Take detour', async () => {
  await renderRefreshedDrive(CONGESTED_RESPONSE);

  await pressControl('Take detour');

  expect(screen.getByText('Turn left onto Unioninkatu')).toBeVisible();
  expect(screen.queryByText('Take detour')).toBeNull();
});

it('offers a dismissed detour again only for a closure', async () => {
  const getRoute = await renderRefreshedDrive(CONGESTED_RESPONSE);

  await pressControl('Dismiss detour');
  await advanceTime(REFRESH_MS);
  expect(screen.queryByText('Take detour')).toBeNull();

  getRoute.mockResolvedValue(CLOSED_RESPONSE);
  await advanceTime(REFRESH_MS);
  expect(screen.getByText('Road closed ahead')).toBeVisible();
  expect(screen.getByText('Route closed')).toBeVisible();
});

it('keeps a detour dismissed when Directions is reopened during the trip', async () => {
  await renderRefreshedDrive(CONGESTED_RESPONSE);
  await pressControl('Dismiss detour');
  await pressControl('Start');

  await pressControl('Back');
  await pressControl('Go');

  expect(screen.queryByText('Take detour')).toBeNull();
});

it('keeps a slower alternative chosen on the map, without a detour banner', async () => {
  await renderDirections('Drive');
  const { lines, onLinePress } = getMapProps();

  await performAction(() => onLinePress!(lines![0]!.id));
  await advanceTime(REFRESH_MS);

  expect(screen.getByText('2.4 km · arrive 10:04')).toBeVisible();
  expect(screen.queryByText('Take detour')).toBeNull();
});

it('keeps the camera through a refresh after the user pans the map', async () => {
  await renderDirections('Drive');
  const { camera, onUserGesture } = getMapProps();

  await performAction(onUserGesture!);
  await advanceTime(REFRESH_MS);

  expect(getMapProps().camera).toBe(camera);
});

it.each(['background', 'another screen'])('stops polling in: %s', async (situation) => {
  const { lifecycle, routing } = await renderDirections('Drive');
  const requestCount = routing.routeRequests.length;

  if (situation === 'background') await performAction(() => lifecycle.setForeground(false));
  else await pressControl('Back');
  await advanceTime(11 * MINUTE_MS);

  expect(routing.routeRequests).toHaveLength(requestCount);
});
