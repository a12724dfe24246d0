import { pino } from "pino";

import { parseConfig } from "./config";
import { startServer } from "./server";

async function runServer(): Promise<void> {
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const config = parseConfig(process.env);
  const server = await startServer(config, pino({ level: config.LOG_LEVEL }));
  await stopSignal;
  await server.stopServer();
}

runServer().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
