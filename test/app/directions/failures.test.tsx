import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';

import { openDirections, renderDirections } from '../../support/directions';
import { advanceTime, performAction, pressControl, restartApp } from '../../support/renderApp';

it('hands off while the route is still loading', async () => {
  const { linking } = await renderDirections('Drive', ({ routing }) => routing.setMode('delay'));
  expect(screen.getByLabelText('Finding a route')).toBeVisible();

  await pressControl('Start');

  expect(linking.state.getState().openedUrls).toHaveLength(1);
});

it('offers the compass and the hand-off outside coverage', async () => {
  const error = new ApiError('http', 404, 'outside_coverage');
  const { linking } = await renderDirections('Drive', ({ routing }) =>
    routing.setMode('failure', { error }),
  );
  expect(screen.getByText(/^Harbour Inn is 800 m north\./)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Use the compass' })).toBeVisible();

  await pressControl('Start in Maps');

  expect(linking.state.getState().openedUrls).toHaveLength(1);
});

describe('2 minutes after the server found no drive route', () => {
  async function startSlowRefresh() {
    const error = new ApiError('http', 404, 'no_route');
    const { routing } = await renderDirections('Drive', ({ routing }) =>
      routing.setMode('failure', { error }),
    );
    routing.setMode('delay', { delayMs: 3 * SECOND_MS });
    await advanceTime(2 * MINUTE_MS + SECOND_MS);
  }

  it('keeps that answer on screen during the next request', async () => {
    await startSlowRefresh();

    expect(screen.getByText('No route found')).toBeVisible();
  });

  it('shows a route that has opened', async () => {
    await startSlowRefresh();

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByLabelText('18 minutes')).toBeVisible();
  });
});

it('loads the route on Try again after a refusal', async () => {
  const { routing } = await renderDirections('Walk', ({ routing }) => routing.setMode('failure'));
  routing.setMode('fixed');

  await pressControl('Try again');

  expect(screen.getByLabelText('10 minutes')).toBeVisible();
});

it('shows the cached route with its age after a timeout of 10 s', async () => {
  const { routing } = await renderDirections('Drive');
  routing.setMode('delay', { delayMs: MINUTE_MS });

  await advanceTime(2 * MINUTE_MS + 10 * SECOND_MS + 1);

  expect(screen.getByText('The route is taking too long to load')).toBeVisible();
  expect(screen.getByText('2.1 km · as of 09:41')).toBeVisible();
});

it('keeps an itinerary readable offline after a restart, without calling it live', async () => {
  const services = await renderDirections('Transit');
  await performAction(() => services.connectivity.setOnline(false));

  await restartApp(services);
  await openDirections('Transit');

  expect(screen.getByText("You're offline — route needs a connection")).toBeVisible();
  expect(screen.getByLabelText('Tram 4, towards Katajanokka')).toBeVisible();
});

it('loads the route when the connection returns', async () => {
  const { connectivity } = await renderDirections('Walk', ({ connectivity }) =>
    connectivity.setOnline(false),
  );

  await performAction(() => connectivity.setOnline(true));

  expect(screen.getByLabelText('10 minutes')).toBeVisible();
});

it('loads the route after location is allowed in the system settings', async () => {
  const { lifecycle, location } = await renderDirections('Walk', ({ location }) =>
    location.setAccess('denied'),
  );
  expect(screen.getByText("Your location isn't available")).toBeVisible();

  await pressControl('Open settings');
  await performAction(() => lifecycle.setForeground(false));
  location.setAccess('precise');
  await performAction(() => lifecycle.setForeground(true));
  await advanceTime();

  expect(screen.getByLabelText('10 minutes')).toBeVisible();
});
