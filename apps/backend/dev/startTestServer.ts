import { pino } from "pino";

import { parseConfig } from "../src/config";
import { startServer } from "../src/server";

export type TestServer = { url: string; logLines: string[]; stopServer(): Promise<void> };

/** Starts the real server in this process on a free port, and collects its log. */
export async function startTestServer(environment: Record<string, string>): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line: string) => logLines.push(line) });
  const { port, stopServer } = await startServer(
    parseConfig({ PORT: "0", ...environment }),
    logger,
  );
  return { url: `http://127.0.0.1:${port}`, logLines, stopServer };
}
