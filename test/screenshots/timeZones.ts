import { openDirections } from '../e2e/support/directions';
import { test } from '../e2e/support/fixtures';
import { captureScene } from '../e2e/support/scenes';

test.use({ timezoneId: 'America/New_York' });

test('other-time-zone', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await openDirections(phone, 'Gym', 'Transit');
  await phone.app.getByRole('button', { name: /^Departure time/ }).click();
  await captureScene(phone, 'other-time-zone-sheet');

  await phone.app.getByRole('button', { name: /^Leave at/ }).click();
  await phone.app.getByRole('group', { name: 'Itinerary' }).waitFor();
  await captureScene(phone, 'other-time-zone-itinerary');
});
