import type { PickedFile, TextFile } from '@/types/file';

export type FilesService = {
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `file` as UTF-8 to a directory that the user picks. Resolves with false on cancel. */
  saveFile(file: TextFile): Promise<boolean>;
};
