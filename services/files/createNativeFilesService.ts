import { Directory, File } from 'expo-file-system';
import { z } from 'zod';

import type { FilesService } from './FilesService';

const cancellationSchema = z.object({
  code: z.enum({ android: 'ERR_PICKER_CANCELLED', ios: 'ERR_FILE_PICKING_CANCELLED' }),
});

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

export function createNativeFilesService(): FilesService {
  return {
    async pickFile() {
      // A MIME type filter would disable GPX and GeoJSON files, whose types the system may not know.
      const { result: file } = await File.pickFileAsync();
      // The native `size` getter returns null for an unknown size, although its type is number.
      return file && { sizeBytes: file.size ?? 0, readBytes: () => file.bytes() };
    },

    async saveFile({ name, mimeType, text }) {
      const directory = await pickDirectory();
      if (!directory) return false;
      // `new File(directory, name)` cannot address a child of an Android content URI.
      const file = directory.createFile(name, mimeType);
      try {
        file.write(text);
      } catch (error) {
        file.delete();
        throw error;
      }
      return true;
    },
  };
}
