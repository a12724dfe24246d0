import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";

import { backupEnvelopeSchema } from "@meantime/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { BACKUP_JSON } from "../dev/testRequests";
import { MAX_NESTING_DEPTH } from "./formatVersionParser";
import { validateBackup } from "./validateBackup";

function validateBody(body: string | Buffer, chunkBytes = Number.POSITIVE_INFINITY) {
  const bytes = Buffer.from(body);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    chunks.push(bytes.subarray(offset, offset + chunkBytes));
  }
  return buffer(validateBackup(Readable.from(chunks)));
}

function getStatus(body: string | Buffer, chunkBytes?: number): Promise<number> {
  return validateBody(body, chunkBytes).then(
    () => 200,
    (error) => error.status,
  );
}

function getStatusFromJsonParse(body: Buffer): number {
  try {
    const text = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(body);
    backupEnvelopeSchema.parse(JSON.parse(text));
    return 200;
  } catch {
    return 400;
  }
}

const createBackupWith = (valueJson: string) => `{"formatVersion":1,"a":${valueJson}}`;
const createBackupOfDepth = (depth: number) =>
  createBackupWith("[".repeat(depth - 1) + "]".repeat(depth - 1));

describe("validateBackup", () => {
  it("passes the bytes through, also if chunks split characters", async () => {
    expect((await validateBody(BACKUP_JSON, 1)).toString()).toBe(BACKUP_JSON);
  });

  it.each([
    ["formatVersion after nested values", '{"a":[{"b":0}],"formatVersion":1}'],
    ["formatVersion before another number", '{"formatVersion":1,"a":0}'],
    ["an escape in the key", '{"format\\u0056ersion":1}'],
    ["an integer with a fraction and an exponent", '{"formatVersion":1.0e1}'],
    ["a duplicate key whose last value is valid", '{"formatVersion":0,"formatVersion":1}'],
    ["a key of 1 MB", `{"${"k".repeat(1e6)}":0,"formatVersion":1}`],
    ["a string of 1 MB", createBackupWith(`"${"s".repeat(1e6)}"`)],
    ["a number of 1 MB", createBackupWith("9".repeat(1e6))],
    ["the maximum nesting depth", createBackupOfDepth(MAX_NESTING_DEPTH)],
  ])("accepts %s", async (_name, body) => {
    expect(await getStatus(body)).toBe(200);
  });

  it.each(["0", "-1", "1.5", "1e99", '"1"', "null", "[1]", `1.${"0".repeat(100)}`])(
    "refuses the formatVersion %s",
    async (valueJson) => {
      expect(await getStatus(`{"formatVersion":${valueJson}}`)).toBe(400);
    },
  );

  it.each([
    ["a nested formatVersion", '{"a":{"formatVersion":1}}'],
    ["formatVersion as an array element", '["formatVersion",1]'],
    ["a key that only starts with formatVersion", '{"formatVersions":1}'],
    ["a duplicate key whose last value is invalid", '{"formatVersion":1,"formatVersion":null}'],
    ["a second document", BACKUP_JSON + BACKUP_JSON],
    ["a trailing comma", createBackupWith("[1,]")],
    ["a leading zero", createBackupWith("01")],
    ["a control character in a string", createBackupWith('"\n"')],
    ["a byte order mark", `\uFEFF${BACKUP_JSON}`],
    ["an incomplete character at the end", Buffer.from('{"formatVersion":1}\xf0', "latin1")],
  ])("refuses %s", async (_name, body) => {
    expect(await getStatus(body)).toBe(400);
  });

  it("refuses nesting deeper than the maximum with 413", async () => {
    expect(await getStatus(createBackupOfDepth(MAX_NESTING_DEPTH + 1))).toBe(413);
  });

  it("agrees with JSON.parse on mutated backups in chunks of any size", async () => {
    const mutatedBackup = fc
      .tuple(fc.json({ stringUnit: "binary" }), fc.nat(), fc.constantFrom(...'{}[]",:\\-.e01 \0'))
      .map(([valueJson, index, character]) => {
        const bytes = Buffer.from(createBackupWith(valueJson));
        return bytes.fill(character, index % bytes.length, (index % bytes.length) + 1);
      });

    await fc.assert(
      fc.asyncProperty(mutatedBackup, fc.integer({ min: 1, max: 64 }), async (body, chunkBytes) => {
        expect(await getStatus(body, chunkBytes)).toBe(getStatusFromJsonParse(body));
      }),
      { seed: 20270114, numRuns: 1000 },
    );
  });

  it("yields to the event loop at least once per 8 KiB of all concurrent uploads", async () => {
    const body = BACKUP_JSON.padEnd(10 * 8 * 1024);
    let isSettled = false;
    let iterationCount = 0;

    const validations = Promise.all([validateBody(body), validateBody(body)]).finally(() => {
      isSettled = true;
    });
    for (; !isSettled; iterationCount += 1) await setImmediate();
    await validations;

    expect(iterationCount).toBeGreaterThanOrEqual(20);
  });
});
