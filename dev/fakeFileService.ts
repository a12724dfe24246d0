import type { FileContent, FileService } from "@meantime/mobile/src/platform/fileService";

export type FakeFileService = FileService & {
  sharedFiles: FileContent[];
  /** What the next `pickFile` returns; null acts as a cancelled picker. */
  bytesToPick: Uint8Array | null;
};

export function createFakeFileService(): FakeFileService {
  const files: FakeFileService = {
    sharedFiles: [],
    bytesToPick: null,
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    async pickFile() {
      const bytes = files.bytesToPick;
      return bytes && { byteCount: bytes.length, readBytes: async () => bytes };
    },
  };
  return files;
}
