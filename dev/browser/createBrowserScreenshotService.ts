import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ScreenshotService } from '@/services/screenshots/ScreenshotService';

const KEY_PREFIX = 'preview.screenshot.';

/** Keeps each image in localStorage as a data URL. Its key serves as the file name. */
export function createBrowserScreenshotService(): ScreenshotService {
  return {
    async pickImage() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true });
      if (!assets?.[0]) return null;
      const { base64, mimeType = null, fileSize = 0 } = assets[0];
      return { uri: `data:${mimeType};base64,${base64}`, mimeType, byteCount: fileSize };
    },
    async saveImage({ uri }) {
      const key = KEY_PREFIX + crypto.randomUUID();
      localStorage.setItem(key, uri);
      return key;
    },
    getUri: (key) => localStorage.getItem(key) ?? '',
    async getUploadFile(key) {
      const dataUrl = localStorage.getItem(key);
      return dataUrl === null ? null : (await fetch(dataUrl)).blob();
    },
    listFileNames: async () =>
      Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX)),
    deleteFile: async (key) => localStorage.removeItem(key),
  };
}
