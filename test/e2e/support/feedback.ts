import type { Phone } from './Phone';

export async function openFeedbackForm({ app }: Phone) {
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Send feedback' }).click();
}

export async function attachScreenshot({ app, page }: Phone) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Add a screenshot' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await app.getByText('Screenshot attached').waitFor();
}

export async function submitFeedback({ app }: Phone, text: string) {
  await app.getByRole('textbox', { name: 'Message' }).fill(text);
  await app.getByRole('button', { name: 'Send', exact: true }).click();
  await app.getByRole('heading', { name: 'Your feedback' }).waitFor();
}
