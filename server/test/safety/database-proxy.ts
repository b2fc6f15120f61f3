import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

/** A loopback TCP proxy, so that a test can simulate an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const { port } = listener.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  function destroyConnections() {
    for (const socket of sockets) socket.destroy();
  }
  function beginOutage() {
    listener.close();
    destroyConnections();
  }
  async function endOutage() {
    await once(listener.listen(port, "127.0.0.1"), "listening");
  }

  onTestFinished(beginOutage);
  return { databaseUrl: url.href, destroyConnections, beginOutage, endOutage };
}
