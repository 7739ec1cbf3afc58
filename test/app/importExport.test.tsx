import { screen } from '@testing-library/react-native';

import { buildPin } from '../support/builders';
import { pressControl, readPins, renderApp } from '../support/renderApp';

const STORED_PIN = buildPin({ name: 'Park', lat: 1, lon: 2 });
const MIXED_CSV = `name,lat,lon\nPark,1,2\nPier,3,4\n${'a'.repeat(61)},5,6\nMuseum,,`;

async function openScreen() {
  const services = await renderApp({ pins: [STORED_PIN] });
  await pressControl('Settings', 'tab');
  await pressControl(/^Import and export/);
  return services;
}

async function chooseFile(content) {
  const services = await openScreen();
  services.files.setPickedContent(content);
  await pressControl('Choose a file');
  return services;
}

it('previews the count of each outcome', async () => {
  await chooseFile(MIXED_CSV);

  for (const name of [/^New: 2\./, /^Shortened: 1\./, /^Duplicates: 1\./, /^No coordinates: 1\./]) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

it('lists the rows that cannot be imported', async () => {
  await chooseFile(MIXED_CSV);

  await pressControl(/^No coordinates/);

  expect(screen.getByText('Row 5: Museum')).toBeVisible();
});

it('undoes the import after a visit to the list', async () => {
  const services = await chooseFile(MIXED_CSV);
  await pressControl('Import 2 places');
  await pressControl('View pins');
  expect(screen.getByText('3 saved places')).toBeVisible();
  await pressControl('Settings', 'tab');
  await pressControl(/^Import and export/);

  await pressControl('Undo import');

  expect(await readPins(services)).toMatchObject([{ id: STORED_PIN.id }]);
});

it('explains a file without places', async () => {
  await chooseFile('Shopping list');

  expect(screen.getByText(/^That file has no places in it/)).toBeVisible();
});

it('exports the pins in the chosen format', async () => {
  const { files } = await openScreen();

  await pressControl(/^Export as GPX/);

  expect(files.savedFiles).toMatchObject([{ text: expect.stringContaining('<name>Park</name>') }]);
  expect(screen.getByText('Exported 1 pin')).toBeVisible();
});

it('reports a failed export', async () => {
  const { files } = await openScreen();
  jest.spyOn(files, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl(/^Export as GeoJSON/);

  expect(screen.getByText(/^Couldn't save the file/)).toBeVisible();
});

it('dismisses the toast after an export', async () => {
  await openScreen();
  await pressControl(/^Export as GPX/);

  await pressControl('Dismiss');

  expect(screen.queryByText('Exported 1 pin')).toBeNull();
});
