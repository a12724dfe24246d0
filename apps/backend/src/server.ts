import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { Logger } from "pino";

import { createApp } from "./app";
import type { Config } from "./config";
import { openDatabase } from "./database";

const SHUTDOWN_TIMEOUT_MS = 15_000;

export type RunningServer = {
  port: number;
  /** Refuses new connections, completes the requests in progress and closes the database. */
  stopServer(): Promise<void>;
};

/** Migrates and listens, also if PostgreSQL is down. `wrapApp` can add outer middleware. */
export async function startServer(
  config: Config,
  logger: Logger,
  wrapApp: (app: Hono) => Hono = (app) => app,
): Promise<RunningServer> {
  const database = openDatabase(config.DATABASE_URL);
  await database.checkConnection().catch((error: Error) => {
    logger.error({ reason: error.message }, "Database unavailable; requests retry the migration");
  });

  const app = wrapApp(createApp(config, database, logger));
  const httpServer = createServer(getRequestListener(app.fetch)).listen(config.PORT);
  await once(httpServer, "listening");
  // address() is a string only for a Unix socket, and null only before "listening".
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, "Listening");

  return {
    port,
    async stopServer() {
      const forceCloseTimer = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(httpServer.close(), "close");
      clearTimeout(forceCloseTimer);
      await database.close();
      logger.info("Stopped");
    },
  };
}
