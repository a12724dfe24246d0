import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";

import { MAX_BACKUP_BYTES } from "@meantime/domain";
import { HTTPException } from "hono/http-exception";

import { validateBackup } from "./validateBackup";

const ZLIB_CHUNK_BYTES = 64 * 1024;

/**
 * Reads and validates a plain or gzipped body, and returns the chunks of one gzip member.
 * Compressing while reading keeps concurrent uploads small in memory.
 */
export async function readBackupBody({ body, headers }: Request): Promise<Buffer[]> {
  if (!body) throw new HTTPException(400, { message: "The request has no body" });
  assertWithinSizeLimit(Number(headers.get("Content-Length")));

  // Cancelling the body would close the socket before the error response is sent.
  const chunks = limitSize(body.values({ preventCancel: true }));
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: ZLIB_CHUNK_BYTES });
  try {
    if (!isGzipped(headers)) return await pipeline(chunks, validateBackup, gzip, collectChunks);
    const gunzip = createGunzip({ chunkSize: ZLIB_CHUNK_BYTES });
    return await pipeline(chunks, gunzip, limitSize, validateBackup, gzip, collectChunks);
  } catch (cause) {
    if (cause instanceof HTTPException) throw cause;
    throw new HTTPException(400, { message: "The body is incomplete or not valid gzip", cause });
  }
}

function isGzipped(headers: Headers): boolean {
  return (
    headers.get("Content-Type") === "application/gzip" || headers.get("Content-Encoding") === "gzip"
  );
}

async function* limitSize(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    assertWithinSizeLimit(byteCount);
    yield chunk;
  }
}

async function collectChunks(source: AsyncIterable<Buffer>): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of source) chunks.push(chunk);
  return chunks;
}

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new HTTPException(413, { message: `The backup exceeds ${MAX_BACKUP_BYTES} bytes` });
  }
}
