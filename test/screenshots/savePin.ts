import { MINUTE_MS } from '@/lib/time';

import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene, disableToastTimeout } from '../e2e/support/scenes';
import { showUndoToast } from '../e2e/support/toasts';

test('save-pin-flow', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app } = phone;
  const saveButton = app.getByRole('button', { name: 'Save', exact: true });
  await app.getByRole('button', { name: 'Pin here' }).click();
  await app.getByRole('radio', { name: 'Car' }).click();
  await app.getByLabel('Note').fill('Level 3, bay 214');
  await app.getByLabel('Note').blur();
  await captureScene(phone, 'save-pin');

  await phone.selectOption('Storage failure', 'write');
  await saveButton.click();
  await captureScene(phone, 'save-pin-failed');

  await phone.selectOption('Storage failure', 'none');
  await disableToastTimeout(phone);
  await saveButton.click();
  await app.getByText('Remove the previous Car pin?').waitFor();
  await captureScene(phone, 'save-pin-toasts');
});

test('save-pin-warnings', async ({ openPhone }) => {
  const phone = await openPhone({ isOnline: false });
  const { app } = phone;
  await phone.selectOption('Accuracy', '80 m');
  await app.getByRole('button', { name: 'Pin here' }).click();
  await captureScene(phone, 'save-pin-weak-fix');

  await app
    .getByLabel('Name')
    .fill('The little bookshop behind the cathedral that opens on Saturdays');
  await captureScene(phone, 'save-pin-name-too-long');

  await app.getByRole('button', { name: 'Close' }).click();
  await captureScene(phone, 'save-pin-discard');
});

defineScene(
  'save-pin-no-fix',
  { fix: { lat: 60.1668, lon: 24.9403, timestampMs: Date.now() - 12 * MINUTE_MS } },
  async ({ app }) => {
    await app.getByRole('button', { name: 'Pin here' }).click();
    await app.getByText('Use last known position').waitFor();
  },
);

defineScene('save-pin-quick-action', {}, showUndoToast);
