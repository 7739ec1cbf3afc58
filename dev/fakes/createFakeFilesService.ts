import type { FilesService } from '@/services/files/FilesService';
import type { PickedFile, TextFile } from '@/types/file';

export type FakeFilesService = FilesService & {
  savedFiles: TextFile[];
  /** Sets the file that the user picks. Until then, the user cancels the picker. */
  setPickedContent(content: string | Uint8Array): void;
};

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFilesService(): FakeFilesService {
  const savedFiles: TextFile[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    savedFiles,
    setPickedContent(content) {
      pickedFile = createPickedFile(content);
    },
    pickFile: async () => pickedFile,
    async saveFile(file) {
      savedFiles.push(file);
      return true;
    },
  };
}
