import type { FilesService } from '@/services/files/FilesService';

/** Picks with the browser's file dialog, and saves as a download. */
export function createBrowserFilesService(): FilesService {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.item(0) ?? null;
          resolve(
            file && {
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            },
          );
        });
        input.click();
      }),

    async saveFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  };
}
