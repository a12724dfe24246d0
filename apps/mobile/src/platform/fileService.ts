export type FileContent = { name: string; mimeType: string; bytes: Uint8Array };

/** `byteCount` is known before reading, so that an oversized file can be refused. */
export type PickedFile = { byteCount: number; readBytes(): Promise<Uint8Array> };

export type FileService = {
  /** Writes a temporary file and opens the share sheet. Resolves on cancel too. */
  shareFile(file: FileContent): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};
