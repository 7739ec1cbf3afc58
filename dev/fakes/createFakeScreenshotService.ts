import type { ScreenshotService } from '@/services/screenshots/ScreenshotService';
import type { PickedImage } from '@/types/feedback';

export const SAMPLE_IMAGE: PickedImage = {
  uri: 'file:///cache/picked.png',
  mimeType: 'image/png',
  byteCount: 250_000,
};

export type FakeScreenshotService = ScreenshotService & {
  /** Sets what the user picks; null cancels the picker. */
  setPickedImage(image: PickedImage | null): void;
};

export function createFakeScreenshotService(): FakeScreenshotService {
  const fileNames = new Set<string>();
  const getUri = (fileName: string): string => `file:///documents/${fileName}`;
  let pickedImage: PickedImage | null = SAMPLE_IMAGE;
  return {
    getUri,
    setPickedImage(image) {
      pickedImage = image;
    },
    pickImage: async () => pickedImage,
    async saveImage() {
      const fileName = `${crypto.randomUUID()}.png`;
      fileNames.add(fileName);
      return fileName;
    },
    getUploadFile: async (name) =>
      fileNames.has(name) ? { uri: getUri(name), name, type: 'image/png' } : null,
    listFileNames: async () => [...fileNames],
    async deleteFile(fileName) {
      fileNames.delete(fileName);
    },
  };
}
