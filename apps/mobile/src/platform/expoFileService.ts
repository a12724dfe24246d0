import { HOUR_MS } from "@meantime/domain";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "./fileService";

/** On Android the receiving app may read a shared file long after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 24 * HOUR_MS;

/** Holds one subdirectory per share, named by its time, so that equal file names never collide. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** Deletes expired shared files, and any copy that the document picker has left in the cache. */
function deleteOldFiles(): void {
  const pickerDirectory = new Directory(Paths.cache, "DocumentPicker");
  if (pickerDirectory.exists) pickerDirectory.delete();

  const shareDirectory = getShareDirectory();
  for (const entry of shareDirectory.exists ? shareDirectory.list() : []) {
    if (Math.abs(Date.now() - Number(entry.name)) > SHARED_FILE_RETENTION_MS) entry.delete();
  }
}

export const expoFileService: FileService = {
  async shareFile({ name, mimeType, bytes }) {
    deleteOldFiles();
    const directory = new Directory(getShareDirectory(), String(Date.now()));
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    try {
      await file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      directory.delete();
      throw error;
    }
  },

  async pickFile() {
    deleteOldFiles();
    // "application/json" greys out backups in some Android file providers.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
  },
};
