import { attachScreenshot, openFeedbackForm, submitFeedback } from '../e2e/support/feedback';
import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

test('feedback-form', async ({ openPhone }) => {
  const phone = await openPhone();
  const { app } = phone;
  await openFeedbackForm(phone);
  await captureScene(phone, 'feedback-form');

  await app.getByRole('textbox', { name: 'Message' }).fill('Cycling');
  await app.getByRole('textbox', { name: 'Email for a reply' }).fill('aino@');
  await attachScreenshot(phone);
  await app.getByRole('switch', { name: 'Include diagnostics' }).click();
  await app.getByRole('button', { name: 'Send', exact: true }).click();
  await captureScene(phone, 'feedback-errors');
});

defineScene('feedback-list', {}, async (phone) => {
  const { app } = phone;
  await openFeedbackForm(phone);
  await submitFeedback(phone, 'Please add a cycling mode, with the city bike stations.');

  // The server refuses an address in a reserved domain.
  await app.getByRole('button', { name: 'New message' }).click();
  await app.getByRole('textbox', { name: 'Email for a reply' }).fill('aino@mail.invalid');
  await submitFeedback(phone, 'Could pins have a photo?');
  await app.getByText('failed', { exact: true }).waitFor();

  await phone.selectOption('Connection', 'offline');
  await app.getByRole('button', { name: 'New message' }).click();
  await app.getByRole('radio', { name: 'Bug' }).click();
  await submitFeedback(phone, 'The map stays blank in the car park.');
});
