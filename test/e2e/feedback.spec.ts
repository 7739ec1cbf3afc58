import { API_URL } from './support/environment';
import { attachScreenshot, openFeedbackForm, submitFeedback } from './support/feedback';
import { expect, test } from './support/fixtures';

test('feedback written offline is mailed once after a restart, a reconnect and a lost response', async ({
  openPhone,
  request,
}) => {
  const text = `The map stays blank in Töölö. ${crypto.randomUUID()}`;
  const phone = await openPhone({ isOnline: false });
  const { app, page } = phone;
  await openFeedbackForm(phone);
  await app.getByRole('radio', { name: 'Bug' }).click();
  await app.getByRole('textbox', { name: 'Email for a reply' }).fill('aino@example.com');
  await attachScreenshot(phone);
  await submitFeedback(phone, text);

  await phone.restartApp();
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Send feedback, 1 queued' }).click();

  // The server stores the first attempt, but the app sees a timeout and sends the message again.
  await page.route(
    '**/feedback/with-screenshot',
    async (route) => route.fulfill({ response: await route.fetch(), status: 408 }),
    { times: 1 },
  );
  await phone.selectOption('Connection', 'online');
  await expect(app.getByText('sent', { exact: true })).toBeVisible();

  async function findMails() {
    const mails: { text: string }[] = await (await request.get(`${API_URL}/dev/mail`)).json();
    return mails.filter((mail) => mail.text.includes(text));
  }
  await expect.poll(findMails, { timeout: 30_000 }).toMatchObject([
    {
      subject: expect.stringContaining('Bug'),
      replyTo: 'aino@example.com',
      attachmentNames: ['screenshot.jpg'],
    },
  ]);
});
