import { findKey } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { SCREENSHOT_MIME_TYPES } from '@/constants/feedback';

import type { ScreenshotService } from './ScreenshotService';

export function createNativeScreenshotService(): ScreenshotService {
  // The picker writes to the cache directory, which the system may empty while a message is queued.
  const directory = new Directory(Paths.document, 'feedback');

  return {
    // The system picker runs outside the app and needs no photo library permission.
    async pickImage() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 0.8,
        // iOS then converts HEIC, which the server does not decode, to JPEG.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      // On Android `asset.fileSize` is the size before compression.
      const byteCount = new File(asset.uri).size;
      return { uri: asset.uri, mimeType: asset.mimeType ?? null, byteCount };
    },

    async saveImage({ uri, mimeType }) {
      const fileName = randomUUID() + findKey(SCREENSHOT_MIME_TYPES, (type) => type === mimeType);
      directory.create({ idempotent: true });
      await new File(uri).move(new File(directory, fileName));
      return fileName;
    },

    getUri: (fileName) => new File(directory, fileName).uri,

    async getUploadFile(fileName) {
      const file = new File(directory, fileName);
      if (!file.exists) return null;
      return { uri: file.uri, name: fileName, type: SCREENSHOT_MIME_TYPES[file.extension] };
    },

    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),

    deleteFile: async (fileName) => new File(directory, fileName).delete(),
  };
}
