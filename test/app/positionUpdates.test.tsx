import * as pinLabels from '@/lib/pins/labels';

import { buildPin, buildPointNorth } from '../support/builders';
import { performAction, pressControl, renderApp } from '../support/renderApp';
import { getMapProps } from '../support/TestMapView';

const nearPin = buildPin({ name: 'Gym', ...buildPointNorth(300) });
const farPin = buildPin({ name: 'Studio', ...buildPointNorth(5020) });

it('re-renders only the rows whose distance text changed', async () => {
  const { location } = await renderApp({ pins: [nearPin, farPin] });
  await pressControl('Pins', 'tab');
  // A row calls this once per render.
  const formatPinSubtitle = jest.spyOn(pinLabels, 'formatPinSubtitle');

  await performAction(() => location.setFix(buildPointNorth(40)));

  expect(formatPinSubtitle.mock.calls.map(([pin]) => pin.name)).toEqual(['Gym']);
});

it('passes the same markers to the map', async () => {
  const { location } = await renderApp({ pins: [nearPin, farPin] });
  const { markers } = getMapProps();

  await performAction(() => location.setFix(buildPointNorth(40)));

  expect(getMapProps().markers).toBe(markers);
});

it('stops the location sensor on a screen that shows no position', async () => {
  const { location } = await renderApp();

  await pressControl('Settings', 'tab');

  expect(location.state.getState().watcherCount).toBe(0);
});
