import { screen } from '@testing-library/react-native';

import { buildMeetMeMessage } from '@/lib/shareMessages';

import { buildPin } from '../support/builders';
import { enterText, performAction, pressControl, readPins, renderApp } from '../support/renderApp';

const PLACE_URL = 'pinward://place?lat=48.1&lon=11.5&name=Old+Town&type=restaurant';

function launchWithUrl(url) {
  return renderApp({ arrange: ({ linking }) => linking.receiveUrl(url) });
}

describe('incoming links', () => {
  it('prefills Save Pin from the launch URL and saves nothing', async () => {
    const services = await launchWithUrl(PLACE_URL);

    expect(screen.getByDisplayValue('Old Town')).toBeVisible();
    expect(await readPins(services)).toEqual([]);
  });

  it('saves a link that arrived on another screen once the user confirms', async () => {
    const services = await renderApp();
    await pressControl('Pins', 'tab');
    await pressControl('Import places');

    await performAction(() => services.linking.receiveUrl(PLACE_URL));
    await pressControl('Save');

    expect(await readPins(services)).toMatchObject([
      { name: 'Old Town', type: 'restaurant', lat: 48.1, lon: 11.5 },
    ]);
  });

  it('explains a geo link that has only an address', async () => {
    await launchWithUrl('geo:0,0?q=Example+Street+12,+34+Town');

    expect(screen.getByText('That link has no coordinates')).toBeVisible();
    expect(screen.queryByText('Save pin')).toBeNull();
  });

  it("ignores the development client's launch URL", async () => {
    await launchWithUrl('pinward://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081');

    expect(screen.queryByText(/no coordinates|^Save pin$/)).toBeNull();
  });
});

describe('pasting into the Pins search', () => {
  it('turns a Meet Me Here message into the first pin', async () => {
    const services = await renderApp();
    await pressControl('Pins', 'tab');

    await enterText(
      'Map link or coordinates',
      buildMeetMeMessage('Old Town', { lat: 48.1, lon: 11.5 }),
    );
    await pressControl('Save this place');
    await pressControl('Save');

    expect(await readPins(services)).toMatchObject([{ name: 'Old Town', lat: 48.1, lon: 11.5 }]);
  });

  it.each([
    ['48.1, 11.5', '48.10000, 11.50000'],
    ['https://maps.app.goo.gl/AbCdEf', 'That link has no coordinates'],
  ])('answers the query %s with "%s"', async (query, expectedText) => {
    await renderApp({ pins: [buildPin()] });
    await pressControl('Pins', 'tab');

    await enterText('Search pins', query);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

it('offers a QR code when sharing a place', async () => {
  await renderApp({ pins: [buildPin()] });
  await pressControl('Pins', 'tab');
  await pressControl(/^Harbour Inn,/);

  await pressControl('Share');

  expect(screen.getByLabelText('QR code for Harbour Inn')).toBeVisible();
});
