import type { FileService } from "@meantime/mobile/src/platform/fileService";

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileService: FileService = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        const readBytes = async (blob: Blob): Promise<Uint8Array> =>
          new Uint8Array(await blob.arrayBuffer());
        resolve(file ? { byteCount: file.size, readBytes: () => readBytes(file) } : null);
      };
      input.click();
    }),
};
