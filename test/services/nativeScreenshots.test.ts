import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createNativeScreenshotService } from '@/services/screenshots/createNativeScreenshotService';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const service = createNativeScreenshotService();

async function pickImage() {
  const file = new File(Paths.cache, 'picked.jpeg');
  file.write(new Uint8Array(300));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, mimeType: 'image/jpeg', fileSize: 9000, width: 390, height: 844 }],
  });
  return (await service.pickImage())!;
}

it('resolves with null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await service.pickImage()).toBeNull();
});

it('asks for an image in a compatible format', async () => {
  await pickImage();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: 'images',
      preferredAssetRepresentationMode: 'compatible',
    }),
  );
});

it('reports the size of the compressed file', async () => {
  expect(await pickImage()).toMatchObject({ mimeType: 'image/jpeg', byteCount: 300 });
});

it('describes a saved image as a form part in the document directory', async () => {
  const fileName = await service.saveImage(await pickImage());

  expect(await service.getUploadFile(fileName)).toEqual({
    uri: `${Paths.document.uri}feedback/${fileName}`,
    name: fileName,
    type: 'image/jpeg',
  });
});

it('lists a saved image', async () => {
  const fileName = await service.saveImage(await pickImage());

  expect(await service.listFileNames()).toContain(fileName);
});

it('has no upload for a deleted image', async () => {
  const fileName = await service.saveImage(await pickImage());

  await service.deleteFile(fileName);

  expect(await service.getUploadFile(fileName)).toBeNull();
});
