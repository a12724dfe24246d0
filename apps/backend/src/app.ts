import { Hono, type MiddlewareHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import { secureHeaders } from "hono/secure-headers";
import type { Logger } from "pino";

import { createBackupRepository } from "./backupRepository";
import { createBackupRoute } from "./backupRoute";
import type { Config } from "./config";
import { type Database, DatabaseUnavailableError } from "./database";
import { createRateLimit } from "./rateLimit";

export function createApp(config: Config, database: Database, logger: Logger): Hono {
  return new Hono()
    .use(createRequestLogger(logger), secureHeaders(), disableCaching)
    .get("/health", async (context) => {
      await database.checkConnection();
      return context.json({ ok: true });
    })
    .use("/backup/*", createRateLimit(config))
    .route("/backup", createBackupRoute(createBackupRepository(database)))
    .notFound((context) => context.json({ error: "Unknown route" }, 404))
    .onError((error, context) => {
      if (error instanceof HTTPException) {
        return context.json({ error: error.message }, error.status);
      }
      if (error instanceof DatabaseUnavailableError) {
        logger.error({ reason: error.message }, "Database unavailable");
        return context.json({ error: "The database is unavailable" }, 503);
      }
      logger.error(error, "Unhandled error");
      return context.json({ error: "Internal server error" }, 500);
    });
}

/** Logs the route's pattern and never the request's path, which contains the code. */
function createRequestLogger(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const fields = {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    };
    logger.info(fields, "Request completed");
  };
}

/** Keeps backups, and 404 responses for them, out of proxies' and phones' HTTP caches. */
const disableCaching: MiddlewareHandler = async (context, next) => {
  context.header("Cache-Control", "no-store");
  await next();
};
