import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "./fileService";

export const expoFileService: FileService = {
  async shareFile({ name, mimeType, bytes }) {
    const directory = new Directory(Paths.cache, "shared");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // "application/json" greys out backups in some Android file providers.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
