import { screen } from '@testing-library/react-native';

import { buildPin, buildPointNorth } from '../support/builders';
import { enterText, performAction, pressControl, readPins, renderApp } from '../support/renderApp';
import { getMapProps } from '../support/TestMapView';

async function openPinAction(label: string) {
  const services = await renderApp({ pins: [buildPin()] });
  await pressControl('Marker: Harbour Inn');
  await pressControl(label);
  return services;
}

describe('Edit', () => {
  it('returns to Pin Detail with the new name', async () => {
    await openPinAction('Edit');
    await enterText('Name', ' Seaside Inn ');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Seaside Inn' })).toBeVisible();
  });

  it('stores the position and the address of a dragged marker', async () => {
    const services = await openPinAction('Edit');
    await performAction(() => getMapProps().onMarkerDragEnd?.(buildPointNorth(200)));

    await pressControl('Save');

    expect(await readPins(services)).toMatchObject([
      { ...buildPointNorth(200), address: 'Fabianinkatu 27, Helsinki' },
    ]);
  });

  it('keeps the input when leaving is cancelled', async () => {
    await openPinAction('Edit');
    await enterText('Note', 'Room 412');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Room 412')).toBeVisible();
  });
});

describe('Delete', () => {
  it.each([
    ['Delete pin', 0],
    ['Cancel', 1],
  ])('leaves after the answer "%s" %d pins', async (answer, expectedCount) => {
    const services = await openPinAction('Delete');

    await pressControl(answer);

    expect(await readPins(services)).toHaveLength(expectedCount);
  });
});
