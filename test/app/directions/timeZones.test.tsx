import { screen } from '@testing-library/react-native';
import { cloneDeepWith } from 'es-toolkit';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { toTimestamp } from '@/lib/time';

import { renderDirections } from '../../support/directions';
import { pressControl } from '../../support/renderApp';

function convertTimestampToUtc(value: unknown) {
  const isTimestamp = typeof value === 'string' && value.endsWith('+02:00');
  return isTimestamp ? toTimestamp(Date.parse(value)) : undefined;
}

/** It is then 07:41 at the stops and 09:41 on the phone. */
function moveStopsToUtc({ routing }: FakeServices) {
  const { getRoute } = routing;
  routing.getRoute = async (...parameters) =>
    cloneDeepWith(await getRoute(...parameters), convertTimestampToUtc);
}

async function openTimeSheet() {
  const services = await renderDirections('Transit', moveStopsToUtc);
  await pressControl(/^Departure time/);
  return services;
}

it("plans for the chosen time on the stops' clock", async () => {
  await openTimeSheet();

  await pressControl('One hour later');
  await pressControl('Leave at 08:45');

  expect(screen.getByText('Leave 08:47 · arrive 09:19 · 1 change')).toBeVisible();
});

it("says in the time sheet how the stops' clock differs from the phone's", async () => {
  await openTimeSheet();

  expect(screen.getByLabelText('Local times, 2 hours behind your phone')).toBeVisible();
});

it("keeps the chosen time on the stops' clock when it has no itinerary", async () => {
  const { routing } = await openTimeSheet();
  routing.setMode('empty-transit');

  await pressControl('Leave at 07:45');

  expect(screen.getByRole('button', { name: 'Departure time: Leave today 07:45' })).toBeVisible();
});

it("names the phone's time zone until an itinerary has loaded", async () => {
  await renderDirections('Transit', ({ routing }) => routing.setMode('empty-transit'));

  await pressControl(/^Departure time/);

  expect(screen.getByText("In your phone's time zone")).toBeVisible();
});
