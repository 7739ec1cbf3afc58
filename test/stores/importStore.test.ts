import { buildPin } from '../support/builders';
import { launchStores } from '../support/launchStores';
import { buildCsv } from '../support/placeFiles';

async function createFixture(content = buildCsv(3)) {
  const { pins, placeImport: store, services } = await launchStores();
  services.files.setPickedContent(content);

  async function importFile() {
    await store.chooseFile();
    await store.confirmImport();
  }

  return { ...services, pins, store, importFile };
}

it('stores nothing before the confirmation', async () => {
  const { storage, store } = await createFixture();

  await store.chooseFile();

  expect(store.getState().step.status).toBe('preview');
  expect(storage.items.size).toBe(0);
});

it('holds 2,000 pins after importing the same 2,000 places twice', async () => {
  const { pins, importFile } = await createFixture(buildCsv(2000));

  await importFile();
  await importFile();

  expect(pins.getState().pins).toHaveLength(2000);
});

it('looks up no addresses', async () => {
  const { routing, importFile } = await createFixture();

  await importFile();

  expect(routing.geocodeRequests).toEqual([]);
});

it('undoes the whole import and keeps the other pins', async () => {
  const { pins, store, importFile } = await createFixture();
  const storedPin = buildPin();
  await pins.addPins([storedPin]);
  await importFile();

  await store.undoImport();

  expect(pins.getState().pins).toEqual([storedPin]);
});

it('imports a file again after an undo', async () => {
  const { pins, store, importFile } = await createFixture();
  await importFile();
  await store.undoImport();

  await importFile();

  expect(pins.getState().pins).toHaveLength(3);
});

it('counts the imported pins that were edited, and not those that were only used', async () => {
  const { pins, store, importFile } = await createFixture();
  await importFile();
  const [editedPin, usedPin] = pins.getState().pins;

  await pins.editPin(editedPin.id, { note: 'Gate 2' });
  await pins.markUsed(usedPin.id, 'walk');

  expect(store.countEditedPins()).toBe(1);
});

it('keeps the preview and adds no pin when the write fails', async () => {
  const { pins, storage, store, importFile } = await createFixture();
  storage.setFailure('write');

  await importFile();

  expect(store.getState().step).toMatchObject({
    status: 'preview',
    errorMessage: expect.stringContaining("Couldn't save"),
  });
  expect(pins.getState().pins).toEqual([]);
});

it('shows no preview after a cancel during reading', async () => {
  const { store } = await createFixture();
  store.subscribe(({ step }) => step.status === 'reading' && store.cancelImport());

  await store.chooseFile();

  expect(store.getState().step).toEqual({ status: 'idle' });
});

it('reports a file that cannot be opened', async () => {
  const { files, store } = await createFixture();
  jest
    .spyOn(files, 'pickFile')
    .mockResolvedValue({ sizeBytes: 1, readBytes: () => Promise.reject(new Error('EIO')) });

  await store.chooseFile();

  expect(store.getState().step.errorMessage).toMatch(/^Couldn't open that file/);
});
