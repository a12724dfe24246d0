import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

export type DatabaseProxy = {
  /** The target URL, with the proxy's address. */
  url: string;
  /** Drops every connection and refuses new ones. */
  stopProxy(): Promise<void>;
  /** Listens again on the same port. */
  restartProxy(): Promise<void>;
};

/** A loopback proxy for `databaseUrl`, with which tests simulate an outage of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    const targetSocket = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  // address() is a string only for a Unix socket, and null only before "listening".
  const { port } = server.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    url: proxyUrl.href,
    async stopProxy() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), "close");
    },
    async restartProxy() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
  };
}
