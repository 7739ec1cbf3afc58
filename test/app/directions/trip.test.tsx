import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';

import { buildPin, buildPointNorth } from '../../support/builders';
import { renderDirections } from '../../support/directions';
import { advanceTime, performAction, pressControl, restartApp } from '../../support/renderApp';

function renderFirstTrip() {
  return renderDirections('Walk', (_services, { profile }) =>
    profile.setFields({ batteryNoticeAck: false }),
  );
}

it('starts background location before the hand-off and ends it on Stop', async () => {
  const { backgroundLocation, linking } = await renderDirections('Walk');
  const events: string[] = [];
  backgroundLocation.state.subscribe(({ isRunning }) => events.push(isRunning ? 'start' : 'stop'));
  linking.state.subscribe(() => events.push('hand-off'));

  await pressControl('Start');
  await pressControl('Stop');

  expect(events).toEqual(['start', 'hand-off', 'stop']);
});

it('hands off when background location never answers', async () => {
  const { backgroundLocation, linking } = await renderDirections('Walk');
  backgroundLocation.startUpdates = () => new Promise(noop);

  await pressControl('Start');
  await advanceTime(2 * SECOND_MS);

  expect(linking.state.getState().openedUrls).toHaveLength(1);
});

it('reports a failed hand-off after trying the HTTPS link', async () => {
  const { linking } = await renderDirections('Walk');
  const openUrl = jest.spyOn(linking, 'openUrl').mockRejectedValue(new Error('No handler'));

  await pressControl('Start');

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/^https:/));
  expect(screen.getByText("Couldn't open a maps app.")).toBeVisible();
});

it("uses the mode of the last Start for the row's Go button", async () => {
  await renderDirections('Transit');
  await pressControl('Start');
  await pressControl('Stop');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Go to Harbour Inn');

  expect(screen.getByRole('radio', { name: /^Transit/ })).toBeChecked();
});

it('shows the battery notice once', async () => {
  const { linking } = await renderFirstTrip();

  await pressControl('Start');
  expect(screen.getByText(/drain the battery/)).toBeVisible();
  await pressControl('Continue');
  await pressControl('Stop');
  await pressControl('Start');

  expect(linking.state.getState().openedUrls).toHaveLength(2);
});

it('hands off without background location when the battery notice is declined', async () => {
  const { backgroundLocation, linking } = await renderFirstTrip();

  await pressControl('Start');
  await pressControl('Not this trip');

  expect(linking.state.getState().openedUrls).toHaveLength(1);
  expect(backgroundLocation.state.getState().isRunning).toBe(false);
});

it('shows the next maneuver and the remaining time on the Map tab after a restart', async () => {
  const services = await renderDirections('Walk');
  await pressControl('Start');

  await restartApp(services);
  await performAction(() => services.location.setFix(buildPointNorth(320)));

  expect(
    screen.getByLabelText('Trip to Harbour Inn: Turn left onto Kaivokatu, In 240 metres'),
  ).toBeVisible();
  expect(screen.getByLabelText('8 minutes')).toBeVisible();
});

it('requests a new route soon after the traveller leaves the old one', async () => {
  const { location, routing } = await renderDirections('Walk');
  await pressControl('Start');
  const offRoutePoint = { ...buildPointNorth(200), lon: 24.944 };

  await performAction(() => location.setFix(offRoutePoint));
  await advanceTime(11 * SECOND_MS);

  expect(routing.routeRequests.at(-1)).toMatchObject({ from: offRoutePoint, mode: 'walk' });
  expect(screen.getByLabelText(/^Trip to Harbour Inn: Head north/)).toBeVisible();
});

it('shows no remaining time once the server finds no route', async () => {
  const { routing } = await renderDirections('Drive');
  await pressControl('Start');
  routing.setMode('failure', { error: new ApiError('http', 404, 'no_route') });

  await advanceTime(2 * MINUTE_MS + SECOND_MS);

  expect(screen.getByText('No arrival time')).toBeVisible();
});

it('keeps a started itinerary after its first ride has left', async () => {
  await renderDirections('Transit');
  await pressControl('Start');

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByLabelText(/Tram 4 to Kauppatori, Get off at 09:53$/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Lasipalatsi, 09:45' })).toBeVisible();
});

it('opens Save Pin for a car from the arrival of a drive', async () => {
  const { location } = await renderDirections('Drive');
  await pressControl('Start');

  await performAction(() => location.setFix(buildPointNorth(790)));
  await pressControl('Save where you parked');

  expect(screen.getByRole('radio', { name: 'Car', checked: true })).toBeVisible();
});

it('replaces the route on arrival', async () => {
  const { location, routing } = await renderDirections('Walk', ({ location }) =>
    location.setFix(buildPointNorth(500)),
  );
  await pressControl('Start');

  await performAction(() => location.setFix(buildPointNorth(790)));

  expect(routing.routeRequests.at(-1)).toMatchObject({ from: buildPointNorth(790), mode: 'walk' });
});

it('does not show an arrival in the directions to another pin', async () => {
  const { location } = await renderDirections('Walk', (_services, { pins }) =>
    pins.addPins([buildPin({ name: 'Gym', ...buildPointNorth(2000) })]),
  );
  await pressControl('Start');
  await performAction(() => location.setFix(buildPointNorth(790)));
  expect(screen.getByText("You've arrived")).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Go to Gym');

  expect(screen.queryByText("You've arrived")).toBeNull();
});
