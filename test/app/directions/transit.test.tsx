import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { renderDirections } from '../../support/directions';
import { advanceTime, pressControl } from '../../support/renderApp';

it('offers Walk and Drive when there is no itinerary', async () => {
  await renderDirections('Transit', ({ routing }) => routing.setMode('empty-transit'));
  expect(screen.getByText('No transit route found')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Drive' })).toBeVisible();

  await pressControl('Walk');

  expect(screen.getByText('800 m · arrive 09:51')).toBeVisible();
});

it('keeps the time sheet open while there is no itinerary', async () => {
  const { routing } = await renderDirections('Transit', ({ routing }) =>
    routing.setMode('empty-transit'),
  );
  routing.setMode('delay');
  await pressControl(/^Departure time/);

  await advanceTime(MINUTE_MS + SECOND_MS);

  expect(screen.getByRole('button', { name: 'One hour later' })).toBeVisible();
});

it('lists the stops of a ride when it is expanded', async () => {
  await renderDirections('Transit');

  await pressControl('2 stops · 8 minutes');

  expect(screen.getByRole('button', { name: 'Senaatintori, 09:49' })).toBeVisible();
});

it('shows the chosen itinerary', async () => {
  await renderDirections('Transit');

  await pressControl(/^Leave 09:53/, 'radio');

  expect(screen.getByRole('button', { name: 'Lasipalatsi, 09:55' })).toBeVisible();
});

it('plans for the chosen departure time', async () => {
  await renderDirections('Transit');

  await pressControl(/^Departure time/);
  await pressControl('One day later');
  await pressControl('One hour earlier');
  await pressControl('Leave at 08:45');

  expect(screen.getByText('Leave tomorrow 08:47 · arrive 09:19 · 1 change')).toBeVisible();
});

it('shows the departures of a stop with their realtime state', async () => {
  await renderDirections('Transit');

  await pressControl('Lasipalatsi, 09:45');

  const rows = screen.getAllByLabelText(/^(Tram 4|Ferry 19) to /);
  expect(rows.map(({ props }) => props['aria-label'])).toEqual([
    'Tram 4 to Katajanokka, in 4 minutes, 09:45, Live · on time',
    'Tram 4 to Katajanokka, in 7 minutes, 09:48, Live · 2 minutes late',
    'Tram 4 to Katajanokka, 09:52, Cancelled',
    'Ferry 19 to Fortress, 10:56, Scheduled',
  ]);
});

it('refreshes the departures every 30 s until the sheet closes', async () => {
  const { routing } = await renderDirections('Transit');
  await pressControl('Marker: Kauppatori');

  await advanceTime(30 * SECOND_MS);
  await pressControl('Close');
  await advanceTime(MINUTE_MS);

  expect(routing.departureRequests).toEqual(['Kauppatori', 'Kauppatori']);
});

it('keeps the departures with their age when a refresh fails', async () => {
  const { routing } = await renderDirections('Transit');
  await pressControl('Lasipalatsi, 09:45');
  routing.setMode('failure');

  await advanceTime(31 * SECOND_MS);

  expect(screen.getByText('Times as of 09:41')).toBeVisible();
  expect(screen.getByLabelText(/09:45, Estimated$/)).toBeVisible();
});
