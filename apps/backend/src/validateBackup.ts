import { setImmediate } from "node:timers/promises";

import { backupEnvelopeSchema } from "@meantime/domain";
import { HTTPException } from "hono/http-exception";
import pLimit from "p-limit";

import { createFormatVersionParser, MAX_NESTING_DEPTH } from "./formatVersionParser";

/** The slowest input, `[0,0,…]`, takes about 1 ms per slice. */
const SLICE_BYTES = 8 * 1024;

/** Shared by all uploads, so that an event loop iteration parses at most one slice. */
const enqueueSlice = pLimit(1);

/**
 * A pipeline stage that passes `chunks` through, and throws after the last one unless they are a
 * UTF-8 JSON object with a format version. Invalid input is also read to its end, so that the size
 * limit takes precedence and a client that is still sending receives the response.
 */
export async function* validateBackup(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const parser = createFormatVersionParser();
  let parseError: HTTPException | undefined;

  for await (const chunk of chunks) {
    if (parseError) continue;
    try {
      await writeInSlices(chunk, parser.write);
    } catch (cause) {
      parseError = createParseError(cause);
    }
    yield chunk;
  }
  if (parseError) throw parseError;

  let formatVersion: number | undefined;
  try {
    formatVersion = parser.end();
  } catch (cause) {
    throw createParseError(cause);
  }
  if (!backupEnvelopeSchema.safeParse({ formatVersion }).success) {
    throw new HTTPException(400, {
      message: "The body must be an object whose formatVersion is a positive integer",
    });
  }
}

async function writeInSlices(
  chunk: Uint8Array,
  writeSlice: (slice: Uint8Array) => void,
): Promise<void> {
  for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
    await enqueueSlice(async () => {
      await setImmediate();
      writeSlice(chunk.subarray(offset, offset + SLICE_BYTES));
    });
  }
}

function createParseError(cause: unknown): HTTPException {
  if (cause instanceof RangeError) {
    const message = `The backup exceeds a nesting depth of ${MAX_NESTING_DEPTH}`;
    return new HTTPException(413, { message, cause });
  }
  return new HTTPException(400, { message: "The body is not valid UTF-8 JSON", cause });
}
