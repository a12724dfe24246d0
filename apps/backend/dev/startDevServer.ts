import { Hono } from "hono";
import { cors } from "hono/cors";
import { pino } from "pino";

import { parseConfig } from "../src/config";
import { startServer } from "../src/server";
import { createDatabaseIfMissing, LOCAL_POSTGRES_URL } from "./localDatabases";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The browser preview runs on another port. Phones do not apply CORS. */
function addPreviewCors(app: Hono): Hono {
  const previewCors = cors({
    origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
    exposeHeaders: ["ETag"],
  });
  return new Hono().use(previewCors).all("*", (context) => app.fetch(context.req.raw, context.env));
}

async function startDevServer(): Promise<void> {
  const config = parseConfig({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || `${LOCAL_POSTGRES_URL}/meantime`,
  });

  try {
    await createDatabaseIfMissing(config.DATABASE_URL);
  } catch (error) {
    const { host } = new URL(config.DATABASE_URL);
    console.log(
      `Cloud backup is off: start PostgreSQL at ${host} with a role that can create databases, or set DATABASE_URL (${error}).`,
    );
    return;
  }

  const { port } = await startServer(config, pino({ level: config.LOG_LEVEL }), addPreviewCors);
  console.log(`Backup server: http://localhost:${port}`);
}

void startDevServer();
