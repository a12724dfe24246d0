import { Gzip } from "fflate";

import { yieldToEventLoop } from "./eventLoop";

const CHUNK_BYTES = 16 * 1024;

/** Compresses `bytes`, yielding to the event loop between chunks so that the UI stays responsive. */
export async function gzipInChunks(bytes: Uint8Array): Promise<ArrayBuffer> {
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => outputChunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    gzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    await yieldToEventLoop();
  }
  gzip.push(new Uint8Array(0), true);
  return concatenateChunks(outputChunks);
}

function concatenateChunks(chunks: Uint8Array[]): ArrayBuffer {
  const output = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output.buffer;
}
