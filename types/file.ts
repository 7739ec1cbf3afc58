/** Has no name: Android's picker gives an opaque content URI. */
export type PickedFile = {
  /** 0 when the storage provider does not report a size. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};

export type TextFile = { name: string; mimeType: string; text: string };
