import type { Phone } from './Phone';

export async function openImportExport({ app }: Phone) {
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: /^Import and export/ }).click();
}

export async function chooseFile({ app, page }: Phone, content: string | Buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a file' }).click();
  const file = {
    name: 'places',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await pendingChooser).setFiles(file);
}
