import { OWNER_TOKEN_HEADER, ownerTokenSchema, serverCodeSchema } from "@meantime/domain";
import { type Context, Hono } from "hono";
import { accepts } from "hono/accepts";
import { HTTPException } from "hono/http-exception";
import pLimit from "p-limit";
import type { ZodType } from "zod";

import type { BackupRepository } from "./backupRepository";
import { readBackupBody } from "./readBackupBody";

/**
 * Storing and loading a backup each need several times its compressed size in memory. Other
 * requests wait, holding only their compressed body.
 */
const MAX_CONCURRENT_BACKUPS = 2;

const NOT_FOUND_BODY = { error: "No backup has this code" };
const OWNER_CONFLICT_BODY = { error: "The backup has another owner" };
const REVISION_CONFLICT_BODY = { error: "The backup changed after the revision in If-Match" };

export function createBackupRoute(repository: BackupRepository): Hono {
  const limitConcurrency = pLimit(MAX_CONCURRENT_BACKUPS);

  return new Hono()
    .get("/:code", async (context) => {
      const code = getCode(context);
      const backup = await limitConcurrency(() => repository.findBackup(code));
      if (!backup) return context.json(NOT_FOUND_BODY, 404);

      context.header("Content-Type", "application/json; charset=utf-8");
      context.header("ETag", `"${backup.revision}"`);
      if (acceptsGzip(context)) {
        return context.body(backup.gzippedJson, 200, { "Content-Encoding": "gzip" });
      }
      const gzipStream = new Blob([backup.gzippedJson]).stream();
      return context.body(gzipStream.pipeThrough(new DecompressionStream("gzip")));
    })

    .put("/:code", async (context) => {
      const code = getCode(context);
      const ownerToken = getOwnerToken(context, ownerTokenSchema.optional());
      const gzipChunks = await readBackupBody(context.req.raw);

      const outcome = await limitConcurrency(() =>
        repository.saveBackup(code, gzipChunks, ownerToken),
      );
      return outcome === "conflict"
        ? context.json(OWNER_CONFLICT_BODY, 412)
        : context.json({ ok: true });
    })

    .put("/:code/owner", async (context) => {
      const code = getCode(context);
      const ownerToken = getOwnerToken(context, ownerTokenSchema);

      const outcome = await repository.claimBackup(code, getRevision(context), ownerToken);
      if (outcome === "notFound") return context.json(NOT_FOUND_BODY, 404);
      if (outcome === "conflict") return context.json(REVISION_CONFLICT_BODY, 412);
      return context.json({ ok: true });
    })

    .delete("/:code", async (context) => {
      const code = getCode(context);
      const ownerToken = getOwnerToken(context, ownerTokenSchema.optional());

      // "notFound" is a success, so that a retry after a lost response succeeds.
      const outcome = await repository.deleteBackup(code, ownerToken);
      return outcome === "conflict"
        ? context.json(OWNER_CONFLICT_BODY, 412)
        : context.json({ ok: true });
    });
}

function getCode(context: Context): string {
  const result = serverCodeSchema.safeParse(context.req.param("code"));
  if (result.success) return result.data;
  throw new HTTPException(400, { message: "The code must be 16 URL-safe characters" });
}

function getOwnerToken<Token>(context: Context, schema: ZodType<Token>): Token {
  const result = schema.safeParse(context.req.header(OWNER_TOKEN_HEADER));
  if (result.success) return result.data;
  throw new HTTPException(400, {
    message: `${OWNER_TOKEN_HEADER} must be 16 to 64 URL-safe characters`,
  });
}

/** Accepts the `W/` prefix and the `-gzip` suffix that compressing proxies add to an ETag. */
function getRevision(context: Context): string {
  const revision = context.req.header("If-Match")?.match(/"([0-9a-f-]{36})/)?.[1];
  if (revision) return revision;
  throw new HTTPException(400, { message: "If-Match must be the ETag of a download" });
}

function acceptsGzip(context: Context): boolean {
  const encoding = accepts(context, {
    header: "Accept-Encoding",
    supports: ["gzip"],
    default: "identity",
  });
  return encoding === "gzip";
}
