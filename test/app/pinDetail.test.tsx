import { screen } from '@testing-library/react-native';

import { createTombstone } from '@/lib/pins/records';
import { toWirePin } from '@/lib/sync/wireRecords';

import { buildPin, buildPointNorth, NOW_MS } from '../support/builders';
import { enterText, performAction, pressControl, readPins, renderApp } from '../support/renderApp';
import { getMapProps } from '../support/TestMapView';

async function openPinAction(label: string, pin = buildPin()) {
  const services = await renderApp({ pins: [pin] });
  await pressControl(`Marker: ${pin.name}`);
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

  it('updates a default name with the type', async () => {
    await openPinAction('Edit', buildPin({ type: 'other', name: 'Other – Kaivokatu' }));

    await pressControl('Car', 'radio');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Car – Kaivokatu' })).toBeVisible();
  });

  it('saves the input of a pin that another device deleted meanwhile', async () => {
    const pin = buildPin();
    const services = await openPinAction('Edit', pin);
    const [token] = services.sync.sockets.keys();
    const pins = [toWirePin(createTombstone(pin, NOW_MS))];
    await enterText('Note', 'Room 412');
    await performAction(() => services.sync.syncRecords(token, { pins }));
    await performAction(() => services.sync.sockets.get(token).onNotice());

    await pressControl('Save');

    expect(await readPins(services)).toMatchObject([{ id: pin.id, note: 'Room 412' }]);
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
  ])('after the answer "%s" leaves %d pins', async (answer, expectedCount) => {
    const services = await openPinAction('Delete');

    await pressControl(answer);

    expect(await readPins(services)).toHaveLength(expectedCount);
  });
});
