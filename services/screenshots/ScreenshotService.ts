import type { PickedImage } from '@/types/feedback';

/** A file as `FormData.append` takes it. */
export type UploadFile = Blob | { uri: string; name: string; type: string | undefined };

/** Callers store file names, not URIs: the app's directory moves with each iOS app update. */
export type ScreenshotService = {
  /** Opens the system's photo picker. Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Keeps a valid screenshot across restarts, and resolves with its file name. */
  saveImage(image: PickedImage): Promise<string>;
  getUri(fileName: string): string;
  /** Resolves with null when the file no longer exists. */
  getUploadFile(fileName: string): Promise<UploadFile | null>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
};
