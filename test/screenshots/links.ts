import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene, disableToastTimeout } from '../e2e/support/scenes';

test('share-place', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await phone.app.getByRole('button', { name: /^Parked car/ }).click();
  await phone.app.getByRole('button', { name: 'Share' }).click();
  await captureScene(phone, 'share-place');

  await phone.app.getByRole('radio', { name: 'Pinward' }).click();
  await captureScene(phone, 'share-place-pinward');
});

test('paste', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const searchField = phone.app.getByLabel('Search pins');
  await phone.app.getByRole('tab', { name: 'Pins' }).click();
  await searchField.fill('Meet me here: Senate Square https://maps.apple.com/?ll=60.1695,24.9522');
  await captureScene(phone, 'paste-offer');

  await searchField.fill('https://maps.app.goo.gl/AbCdEf');
  await captureScene(phone, 'paste-no-coordinates');
});

defineScene('link-place', {}, (phone) => phone.pressPanelButton('Open link'));

defineScene('link-no-coordinates', {}, async (phone) => {
  await disableToastTimeout(phone);
  await phone.panel.getByLabel('Link URL').fill('geo:0,0?q=Example+Street+12,+34+Town');
  await phone.pressPanelButton('Open link');
});
