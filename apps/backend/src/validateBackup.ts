import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import { backupEnvelopeSchema } from "@meantime/domain";
import { HTTPException } from "hono/http-exception";

/**
 * Bounds the memory of `JSON.parse`, which needs gigabytes for 64 MB of `[{},{},…]`.
 * A real backup of 64 MB has about 2 million values.
 */
const MAX_JSON_VALUE_COUNT = 5_000_000;

const GUNZIP_CHUNK_BYTES = 256 * 1024;

const [QUOTE, BACKSLASH, COMMA, LEFT_BRACKET, LEFT_BRACE] = Buffer.from('"\\,[{');

/** Rejects unless `gzippedJson` is a UTF-8 JSON object with a format version. */
export async function validateBackup(gzippedJson: Buffer): Promise<void> {
  const jsonBytes = await promisify(gunzip)(gzippedJson, { chunkSize: GUNZIP_CHUNK_BYTES });
  if (!isUtf8(jsonBytes)) throw new HTTPException(400, { message: "The body is not valid UTF-8" });
  if (estimateValueCount(jsonBytes) > MAX_JSON_VALUE_COUNT) {
    throw new HTTPException(413, { message: `The backup exceeds ${MAX_JSON_VALUE_COUNT} values` });
  }
  if (!backupEnvelopeSchema.safeParse(parseJson(jsonBytes)).success) {
    throw new HTTPException(400, {
      message: "The body must be an object whose formatVersion is a positive integer",
    });
  }
}

/** Counts the commas and opening brackets outside strings; one precedes every nested value. */
function estimateValueCount(jsonBytes: Buffer): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < jsonBytes.length; index += 1) {
    const byte = jsonBytes[index];
    if (byte === BACKSLASH) index += 1;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === COMMA || byte === LEFT_BRACKET || byte === LEFT_BRACE)) {
      valueCount += 1;
    }
  }
  return valueCount;
}

function parseJson(jsonBytes: Buffer): unknown {
  try {
    // JSON syntax is ASCII and string values are not used, so the cheaper Latin-1 decoding suffices.
    return JSON.parse(jsonBytes.toString("latin1"));
  } catch (cause) {
    throw new HTTPException(400, { message: "The body is not valid JSON", cause });
  }
}
