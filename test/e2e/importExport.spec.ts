import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { chooseFile, openImportExport } from './support/importFiles';

test('moves pins to another phone through an exported file', async ({ openPhone }) => {
  const name = `Joe's <Bar> & "Grill" 🍜`;
  const oldPhone = await openPhone({ pins: [{ name }, { name: 'Gym' }] });
  await openImportExport(oldPhone);
  const pendingDownload = oldPhone.page.waitForEvent('download');
  await oldPhone.app.getByRole('button', { name: /^Export as GeoJSON/ }).click();
  const content = await readFile(await (await pendingDownload).path());

  const newPhone = await openPhone();
  await openImportExport(newPhone);
  await chooseFile(newPhone, content);
  await newPhone.app.getByRole('button', { name: 'Import 2 places' }).click();
  await newPhone.app.getByRole('button', { name: 'View pins' }).click();

  await expect(newPhone.app.getByText('2 saved places')).toBeVisible();
  await expect(newPhone.app.getByText(name)).toBeVisible();
});
