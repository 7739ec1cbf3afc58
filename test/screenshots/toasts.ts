import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';
import { openPin } from '../e2e/support/sync';
import { showUndoToast } from '../e2e/support/toasts';

test('toast-screens', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await showUndoToast(phone);
  await openPin(phone, 'Harbour Inn');
  await captureScene(phone, 'toast-pin-detail');

  await phone.app.getByRole('button', { name: 'Compass' }).click();
  await captureScene(phone, 'toast-compass');

  await phone.app.getByRole('button', { name: 'Walking directions' }).click();
  await captureScene(phone, 'toast-directions');
});

defineScene('toast-sheet', {}, async (phone) => {
  await showUndoToast(phone);
  await phone.app.getByRole('button', { name: 'Pin here' }).click();
});

defineScene('toast-large-text', { pins: 'sample', textSize: '200%' }, showUndoToast);
