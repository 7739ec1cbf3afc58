import { openDirections } from '../e2e/support/directions';
import type { Phone } from '../e2e/support/Phone';
import { defineScene } from '../e2e/support/scenes';

async function findFirstStop(phone: Phone) {
  await openDirections(phone, 'Gym', 'Transit');
  const stopButton = phone.app
    .getByRole('group', { name: 'Itinerary' })
    .getByRole('button')
    .first();
  await stopButton.waitFor();
  return stopButton;
}

defineScene('departures-empty', { pins: 'sample' }, async (phone) => {
  await phone.page.route('**/stops/*/departures', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), departures: [] } });
  });
  const stopButton = await findFirstStop(phone);
  await stopButton.click();
  await phone.app.getByText('No upcoming departures').waitFor();
});

defineScene('departures-offline', { pins: 'sample' }, async (phone) => {
  const stopButton = await findFirstStop(phone);
  await phone.selectOption('Connection', 'offline');
  await stopButton.click();
  await phone.app.getByText('Departures need a connection.').waitFor();
});
