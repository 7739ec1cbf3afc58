import { test } from '../e2e/support/fixtures';
import { chooseFile, openImportExport } from '../e2e/support/importFiles';
import { captureScene, defineScene } from '../e2e/support/scenes';
import { buildCsv } from '../support/placeFiles';

const MIXED_CSV = `Name,Latitude,Longitude
Gym,60.17655,24.9462
Market Hall,60.1661,24.9527
Central Library,60.1738,24.9381
The little bookshop behind the cathedral that only opens on Saturdays,60.1708,24.9519
Island Sauna,,
Design Museum,,
Lighthouse,160.1,24.9`;

test('import-export', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await openImportExport(phone);
  await captureScene(phone, 'import-export');

  await chooseFile(phone, 'Shopping list');
  await captureScene(phone, 'import-error');
});

test('import-preview', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await openImportExport(phone);
  await chooseFile(phone, MIXED_CSV);
  await phone.app.getByRole('button', { name: /^No coordinates/ }).click();
  await captureScene(phone, 'import-preview');

  await phone.app.getByRole('button', { name: 'Import 3 places' }).click();
  await captureScene(phone, 'import-result');

  await chooseFile(phone, MIXED_CSV);
  await captureScene(phone, 'import-nothing-new');
});

defineScene('import-progress', {}, async (phone) => {
  await openImportExport(phone);
  // A read that never finishes keeps the progress on screen.
  await phone.app.locator('body').evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await chooseFile(phone, MIXED_CSV);
});

defineScene('import-over-limit', { pins: 'sample' }, async (phone) => {
  await openImportExport(phone);
  await chooseFile(phone, buildCsv(10_000));
  await phone.app.getByText(/too many/).waitFor();
});

defineScene('import-large-text', { pins: 'sample', textSize: '200%' }, async (phone) => {
  await openImportExport(phone);
  await chooseFile(phone, MIXED_CSV);
});
