import { openDirections } from '../e2e/support/directions';
import { openFeedbackForm } from '../e2e/support/feedback';
import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

const OPTIONS = { pins: 'sample', textSize: '200%' } as const;

test('map-large-text', async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, access: 'approximate' });
  await captureScene(phone, 'map-large-text');

  await phone.app.getByRole('button', { name: 'Pin here' }).click();
  await captureScene(phone, 'save-pin-large-text');
});

test('directions-large-text', async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const itinerary = phone.app.getByRole('group', { name: 'Itinerary' });
  await openDirections(phone, 'Gym', 'Transit');
  await itinerary.waitFor();
  await phone.app.getByRole('button', { name: 'Route details' }).click();
  await captureScene(phone, 'directions-large-text');

  await itinerary.getByRole('button').first().click();
  await captureScene(phone, 'departures-large-text');
});

defineScene('directions-offline-large-text', { ...OPTIONS, isOnline: false }, (phone) =>
  openDirections(phone, 'Harbour Inn', 'Walk'),
);

defineScene('feedback-large-text', OPTIONS, openFeedbackForm);
