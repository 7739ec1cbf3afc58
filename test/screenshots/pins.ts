import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene, disableToastTimeout } from '../e2e/support/scenes';
import { getPinRow, openPin } from '../e2e/support/sync';

test('pins-list', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app } = phone;
  await app.getByRole('tab', { name: 'Pins' }).click();
  await captureScene(phone, 'pins-list');

  await app.getByRole('button', { name: /^Sort/ }).click();
  await captureScene(phone, 'pins-sort');

  await app.getByRole('radio', { name: 'Name' }).click();
  await app.getByRole('checkbox', { name: 'Restaurant' }).click();
  await app.getByRole('searchbox').fill('harbour');
  await captureScene(phone, 'pins-no-match');
});

test('pins-swipe', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app, page } = phone;
  await app.getByRole('tab', { name: 'Pins' }).click();
  const row = getPinRow(phone, 'Noodle Bar');
  await row.hover({ position: { x: 280, y: 30 } });
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 170, y + 30, { steps: 8 });
  await captureScene(phone, 'pins-swipe');

  await disableToastTimeout(phone);
  await page.mouse.move(x + 40, y + 30, { steps: 4 });
  await page.mouse.up();
  await app.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScene(phone, 'pins-undo');
});

defineScene('pins-empty', {}, ({ app }) => app.getByRole('tab', { name: 'Pins' }).click());

test('pin-detail', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app } = phone;
  await openPin(phone, 'Harbour Inn');
  await captureScene(phone, 'pin-detail');

  await app.getByRole('button', { name: 'Delete' }).click();
  await captureScene(phone, 'pin-delete');

  await app.getByRole('button', { name: 'Cancel' }).click();
  await app.getByRole('button', { name: 'Edit' }).click();
  await captureScene(phone, 'pin-edit');
});
